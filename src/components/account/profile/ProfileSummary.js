import { useState } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { Badge } from '../../ui/content/Badge';
import { Card } from '../../ui/content/Card';
import { Icon } from '../../ui/content/Icon';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { themedStyles } from '../../ui/theming';
import { DetailsDialog } from './DetailsDialog';

const initialOf = (name) => [...name][0].toUpperCase();

/** Who is signed in. A tap edits their details. */
export function ProfileSummary({ profile, email }) {
  const styles = useStyles();
  const [editing, setEditing] = useState(false);
  const { displayName, place, isEditor } = profile;
  const facts = [email, place].filter(Boolean);
  return (
    <>
      <Card
        label={`Edit your details: ${[displayName, ...facts].join(', ')}`}
        onPress={() => setEditing(true)}
      >
        <Row>
          <View aria-hidden style={styles.avatar}>
            <Text variant="heading" color="accent" allowFontScaling={false}>
              {initialOf(displayName)}
            </Text>
          </View>
          <Fill>
            <Row wrap gap={0}>
              <Text variant="section" style={styles.name}>
                {displayName}
              </Text>
              {isEditor && <Badge tone="accent" label="Editor" />}
            </Row>
            {facts.map((fact, line) => (
              <Text key={line} variant="caption" color="muted">
                {fact}
              </Text>
            ))}
          </Fill>
          <Icon name="edit" color="muted" />
        </Row>
      </Card>
      {editing && (
        <DetailsDialog profile={profile} email={email} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.accent.tint,
  },
  name: { flexShrink: 1, marginRight: space.row },
}));
