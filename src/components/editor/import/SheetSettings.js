import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { quote } from '../../../domain/sheets/cells/textCell';
import { assignField, FIELDS } from '../../../domain/sheets/columns/fields';
import { describeHeader } from '../../../domain/sheets/table';
import { formatCount, plural } from '../../../domain/text';
import { useWide } from '../../../hooks/useWide';
import { Checkbox } from '../../forms/Checkbox';
import { Card } from '../../ui/content/Card';
import { InfoRow } from '../../ui/content/InfoRow';
import { Button } from '../../ui/controls/Button';
import { CATEGORY_CHIPS } from '../../item/categoryChips';
import { ChoiceRows } from './ChoiceRows';
import { Question, SheetQuestions } from './SheetQuestions';

const FIELD_OPTIONS = [
  ...Object.entries(FIELDS).map(([value, { label }]) => ({ value, label })),
  { value: null, label: 'Not used' },
];
const WORD_OPTIONS = [...CATEGORY_CHIPS, { value: null, label: 'As the rest' }];

function describeCells(rows, column) {
  const sample = rows.find((row) => !row.fault && row.cells[column]);
  return sample ? quote(sample.cells[column]) : 'Empty';
}

function Columns({ table, sheet: { tab, choices }, choose, readAs }) {
  const { fields, layout } = choices;
  const titles = table.columns[fields.indexOf('title')];
  const used = `${fields.filter(Boolean).length} of ${fields.length} used`;
  return (
    <ChoiceRows
      title="Columns"
      summary={titles ? `${used}, with titles from ${quote(titles.name)}` : used}
      startsOpen={useWide() || !titles}
      options={FIELD_OPTIONS}
      entries={table.columns.map(({ name }, column) => ({
        name,
        detail: describeCells(table.rows, column),
        value: fields[column],
      }))}
      onChange={(column, field) => choose({ fields: assignField(fields, column, field) })}
    >
      <Checkbox
        label="The sheet has a header"
        checked={layout.hasHeader}
        onChange={(hasHeader) => readAs(tab, hasHeader)}
        style={styles.hasHeader}
      />
    </ChoiceRows>
  );
}

function CategoryWords({ words, choices, choose }) {
  const mapped = words.filter(({ category }) => category).length;
  return (
    <ChoiceRows
      title="The sheet’s categories"
      summary={`${formatCount(mapped)} of ${formatCount(words.length)} matched to Foothold’s`}
      startsOpen={useWide() && mapped < words.length}
      options={WORD_OPTIONS}
      entries={words.map(({ word, count, category }) => ({
        name: word,
        detail: plural(count, 'row'),
        value: category,
      }))}
      onChange={(index, category) =>
        choose({ categoryWords: { ...choices.categoryWords, [words[index].key]: category } })
      }
    />
  );
}

/** How the sheet is being read, with everything about it that the editor can change. */
export function SheetSettings({ preview, sheet, choose, readAs, close }) {
  const { name, tabs, tab, choices } = sheet;
  const { table, questions, categoryWords } = preview;

  return (
    <View style={styles.cards}>
      <Card style={styles.file}>
        <InfoRow
          title={name}
          detail={`${plural(table.rows.length, 'row')} · ${describeHeader(table)}`}
        >
          <Button small kind="plain" label="Change" onPress={close} />
        </InfoRow>
      </Card>
      {tabs.length > 1 && (
        <Question
          label="Tab"
          detail="A workbook is imported one tab at a time"
          options={tabs.map((each, value) => ({ value, label: each.name }))}
          value={tabs.indexOf(tab)}
          onChange={(index) => readAs(tabs[index])}
        />
      )}
      <SheetQuestions questions={questions} choices={choices} choose={choose} />
      {categoryWords.length > 0 && (
        <CategoryWords words={categoryWords} choices={choices} choose={choose} />
      )}
      <Columns table={table} sheet={sheet} choose={choose} readAs={readAs} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.row },
  file: { paddingVertical: 8, paddingRight: 4 },
  hasHeader: { marginTop: -4, marginBottom: 4 },
});
