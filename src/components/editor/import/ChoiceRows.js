import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/text';
import { RadioGroup } from '../../forms/RadioGroup';
import { Badge } from '../../ui/content/Badge';
import { Card } from '../../ui/content/Card';
import { Icon } from '../../ui/content/Icon';
import { InfoRow } from '../../ui/content/InfoRow';
import { Fill } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Touchable } from '../../ui/controls/Touchable';
import { Dialog } from '../../ui/overlays/Dialog';
import { useColors } from '../../ui/theming';

const AT_A_TIME = 30;

function ChoiceRow({ name, detail, option, onPress }) {
  const { line } = useColors();
  return (
    <Touchable
      label={`${name}: ${option.label}`}
      onPress={onPress}
      style={[styles.row, { borderTopColor: line }]}
    >
      <Fill>
        <Text variant="detailStrong" color={option.value ? 'text' : 'muted'} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </Fill>
      <View style={styles.choice}>
        <Badge label={option.label} tone={option.tone ?? (option.value ? 'accent' : 'neutral')} />
      </View>
      <Icon name="onward" size={16} color="muted" />
    </Touchable>
  );
}

/**
 * A card that unfolds into `entries` of `{ name, detail, value }`, each of which takes one of the
 * `options`. Calls `onChange(index, value)`.
 */
export function ChoiceRows({ title, summary, entries, options, onChange, startsOpen, children }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const [shown, setShown] = useState(AT_A_TIME);
  const [asked, setAsked] = useState(null);

  function handleChoice(value) {
    setAsked(null);
    onChange(asked, value);
  }

  return (
    <Card style={styles.card}>
      <InfoRow
        title={title}
        detail={summary}
        endIcon={isOpen ? 'collapse' : 'expand'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.top}
      />
      {isOpen && (
        <>
          {children}
          {entries.slice(0, shown).map(({ name, detail, value }, index) => (
            <ChoiceRow
              key={index}
              name={name}
              detail={detail}
              option={options.find((option) => option.value === value)}
              onPress={() => setAsked(index)}
            />
          ))}
          {entries.length > shown && (
            <Button
              kind="plain"
              label={`Show more (${formatCount(entries.length - shown)})`}
              onPress={() => setShown(shown + AT_A_TIME)}
            />
          )}
        </>
      )}
      {entries[asked] && (
        <Dialog
          title={entries[asked].name}
          message={entries[asked].detail}
          onClose={() => setAsked(null)}
        >
          <RadioGroup
            label={entries[asked].name}
            options={options}
            value={entries[asked].value}
            onChange={handleChoice}
          />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  top: { paddingVertical: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    borderTopWidth: 1,
  },
  choice: { maxWidth: '50%' },
});
