import { memo } from 'react';
import { View } from 'react-native';
import { APPLICATION_LIMITS } from '../../../domain/favorites/stages';
import { countDone, describeSteps } from '../../../domain/favorites/progress';
import { stepsToOffer } from '../../../domain/favorites/usualSteps';
import { addSteps } from '../../../state/favorites/applications';
import { useFavoriteField } from '../../../state/favorites/favorites';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { PartTitle } from './PartTitle';
import { StepInput } from './StepInput';
import { StepRow } from './StepRow';

const NewStep = memo(function NewStep({ itemId, isFull }) {
  return (
    <StepInput label="Add a step" isFull={isFull} onKeep={(text) => addSteps(itemId, [text])}>
      {({ text, submit }) =>
        text !== '' && <IconButton icon="add" color="accent" label="Add step" onPress={submit} />
      }
    </StepInput>
  );
});

export function Checklist({ item }) {
  const steps = useFavoriteField(item.id, 'steps');
  const offered = stepsToOffer(item.category, steps);
  return (
    <>
      <PartTitle title="Checklist" aside={describeSteps(steps)} />
      {steps.length > 0 && (
        <>
          <ProgressBar label="Steps done" value={countDone(steps) / steps.length} />
          <View>
            {steps.map((step) => (
              <StepRow key={step.id} itemId={item.id} {...step} />
            ))}
          </View>
        </>
      )}
      <NewStep itemId={item.id} isFull={steps.length >= APPLICATION_LIMITS.steps} />
      {offered.length > 0 && (
        <Button
          small
          kind="tinted"
          icon="checklist"
          label="Add the usual steps"
          onPress={() => addSteps(item.id, offered)}
        />
      )}
    </>
  );
}
