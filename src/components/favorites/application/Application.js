import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { space } from '../../../config/theme';
import { applicationTitle } from '../../../domain/favorites/stages';
import { Card } from '../../ui/content/Card';
import { SectionHeading } from '../../ui/content/SectionHeading';
import { useReveal } from '../../ui/layout/ScrollBody';
import { themedStyles } from '../../ui/theming';
import { Checklist } from './Checklist';
import { NoteField } from './NoteField';
import { PartTitle } from './PartTitle';
import { StageChoice } from './StageChoice';

/** A saved item's stage, note and checklist. Each part reads and keeps its own field. */
export function Application({ ref, item }) {
  const styles = useStyles();
  const section = useRef(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({ reveal: () => reveal(section.current) }));
  return (
    <View ref={section} collapsable={false} style={styles.section}>
      <SectionHeading>{applicationTitle(item.category)}</SectionHeading>
      <Card style={styles.card}>
        <View style={styles.part}>
          <StageChoice item={item} />
        </View>
        <View style={[styles.part, styles.ruled]}>
          <PartTitle title="My note" aside="Only you see it" />
          <NoteField id={item.id} />
        </View>
        <View style={[styles.part, styles.ruled]}>
          <Checklist item={item} />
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
