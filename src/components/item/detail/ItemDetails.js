import { openLink } from '../../../state/app/sharing';
import { ItemBody } from './ItemBody';
import { ItemDates } from './ItemDates';
import { ItemHeading } from './ItemHeading';

/** What Detail says about the item itself, without its actions. */
export function ItemDetails({ item }) {
  return (
    <>
      <ItemHeading item={item} />
      <ItemDates item={item} />
      <ItemBody item={item} onOpenLink={openLink} />
    </>
  );
}
