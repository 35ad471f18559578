import { Children } from 'react';
import { View } from 'react-native';
import { size } from '../../../config/theme';
import { themedStyles } from '../theming';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

/** Rows in one card, with a hairline between them. */
export function RowGroup({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && <SectionHeading>{title}</SectionHeading>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.ruled]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: 8 },
  card: { gap: 0, paddingVertical: 0 },
  row: { justifyContent: 'center', minHeight: size.touch + 16, paddingVertical: 8 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));
