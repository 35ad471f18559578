import { stageLabel, STAGES } from '../../../domain/favorites/stages';
import { setStage } from '../../../state/favorites/applications';
import { useStage } from '../../../state/favorites/favorites';
import { NextReminder } from '../../account/alerts/NextReminder';
import { RadioGroup } from '../../forms/RadioGroup';

export function StageChoice({ item }) {
  const stage = useStage(item.id);
  return (
    <>
      <RadioGroup
        label="Stage"
        options={STAGES.map((value) => ({ value, label: stageLabel(value, item.category) }))}
        value={stage}
        onChange={(chosen) => setStage(item.id, chosen)}
      />
      <NextReminder item={item} stage={stage} />
    </>
  );
}
