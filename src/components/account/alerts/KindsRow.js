import { CATEGORIES, CATEGORY_LABELS } from '../../../domain/categories';
import { listInWords } from '../../../domain/text';
import { setCategoryAlerts } from '../../../state/account/profile';
import { SwitchRow } from '../../forms/SwitchRow';
import { SheetRow } from './SheetRow';

const named = (kinds) => listInWords(kinds.map((kind) => `${kind}s`));

function summarize(categories) {
  const on = CATEGORIES.filter((category) => categories.includes(category));
  const off = CATEGORIES.filter((category) => !on.includes(category));
  if (off.length === 0) return 'All kinds';
  if (on.length === 0) return 'None';
  return off.length < on.length ? `All but ${named(off)}` : `Only ${named(on)}`;
}

export function KindsRow({ categories }) {
  return (
    <SheetRow
      icon="options"
      title="Kinds to hear about"
      detail={summarize(categories)}
      sheet={{ message: 'You get a notice when a new one is published.' }}
    >
      {CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          icon={category}
          tone={category}
          title={CATEGORY_LABELS[category]}
          on={categories.includes(category)}
          onChange={(on) => setCategoryAlerts(category, on)}
        />
      ))}
    </SheetRow>
  );
}
