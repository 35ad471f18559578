import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { toPreview } from '../../../domain/item/itemForm';
import { ItemDetails } from '../../item/detail/ItemDetails';
import { OpportunityCard } from '../../item/OpportunityCard';
import { SectionHeading } from '../../ui/content/SectionHeading';
import { themedStyles } from '../../ui/theming';

/** What members will see, as it is typed: the card, and `withDetail` the item's own page. */
export function ItemPreview({ withDetail }) {
  const styles = useStyles();
  const item = toPreview(useWatch());
  return (
    <View role="region" aria-label="Preview" style={styles.preview}>
      <SectionHeading>{withDetail ? 'Preview in the feed' : 'Preview'}</SectionHeading>
      <OpportunityCard item={item} />
      {withDetail && (
        <>
          <SectionHeading style={styles.apart}>Once opened</SectionHeading>
          <View style={styles.page}>
            <ItemDetails item={item} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { gap: 8 },
  apart: { marginTop: space.card },
  page: {
    gap: space.card,
    padding: space.gutter,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.dialog,
  },
}));
