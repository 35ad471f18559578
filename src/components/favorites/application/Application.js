import { memo } from 'react';
import { View } from 'react-native';
import { space } from '../../../config/theme';
import { stageLabel, STAGES, takesRegistration } from '../../../domain/favorites/stages';
import { setStage } from '../../../state/favorites/applications';
import { useFavorite } from '../../../state/favorites/favorites';
import { NextReminder } from '../../account/alerts/NextReminder';
import { RadioGroup } from '../../forms/RadioGroup';
import { Card } from '../../ui/content/Card';
import { SectionHeading } from '../../ui/content/SectionHeading';
import { themedStyles } from '../../ui/theming';
import { Checklist } from './Checklist';
import { NoteField } from './NoteField';

const StageChoice = memo(function StageChoice({ item, stage }) {
  return (
    <>
      <RadioGroup
        label="Stage"
        options={STAGES.map((value) => ({ value, label: stageLabel(value, item.category) }))}
        value={stage}
        onChange={(chosen) => setStage(item.id, chosen)}
      />
      <NextReminder item={item} />
    </>
  );
});

/** A saved item's stage, checklist and note. Each change is kept as it is made. */
export function Application({ item }) {
  const styles = useStyles();
  const favorite = useFavorite(item.id);
  if (!favorite) return null;
  const { stage, steps, note, otherNote } = favorite;
  return (
    <View style={styles.section}>
      <SectionHeading>
        {takesRegistration(item.category) ? 'My plan' : 'My application'}
      </SectionHeading>
      <Card style={styles.card}>
        <View style={styles.part}>
          <StageChoice item={item} stage={stage} />
        </View>
        <View style={[styles.part, styles.ruled]}>
          <Checklist item={item} steps={steps} />
        </View>
        <View style={[styles.part, styles.ruled]}>
          <NoteField id={item.id} note={note} otherNote={otherNote} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: 8 },
  card: { gap: 0, paddingVertical: 0 },
  part: { gap: 8, paddingVertical: space.row },
  ruled: { paddingBottom: space.card, borderTopWidth: 1, borderTopColor: colors.line },
}));
