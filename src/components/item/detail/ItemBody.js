import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitAtAddresses } from '../../../domain/item/addresses';
import { linkHost } from '../../../domain/item/links';
import { Card } from '../../ui/content/Card';
import { InfoRow } from '../../ui/content/InfoRow';
import { RowGroup } from '../../ui/content/RowGroup';
import { SectionHeading } from '../../ui/content/SectionHeading';
import { Text } from '../../ui/content/Text';
import { NotOnDevice } from './NotOnDevice';

function Description({ text, onOpenLink }) {
  const runs = useMemo(() => splitAtAddresses(text), [text]);
  return (
    <Text color="secondary" selectable>
      {runs.map((run, index) =>
        run.url ? (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() => onOpenLink(run.url)}
            onKeyDown={({ key }) => key === 'Enter' && onOpenLink(run.url)}
            style={styles.address}
          >
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}

/** Children go between the description and the links. */
export function ItemBody({ item: { description, links }, onOpenLink, children }) {
  return (
    <>
      {description !== '' && (
        <View style={styles.section}>
          <SectionHeading>About</SectionHeading>
          <Card>
            {description === undefined ? (
              <NotOnDevice what="The description" />
            ) : (
              <Description text={description} onOpenLink={onOpenLink} />
            )}
          </Card>
        </View>
      )}
      {children}
      {links?.length > 0 && (
        <RowGroup title="Links">
          {links.map(({ label, url }, position) => (
            <InfoRow
              key={position}
              role="link"
              icon="link"
              title={label}
              detail={linkHost(url)}
              endIcon="external"
              onPress={() => onOpenLink(url)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  address: { textDecorationLine: 'underline' },
});
