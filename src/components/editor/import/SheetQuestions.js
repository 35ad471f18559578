import { StyleSheet, View } from 'react-native';
import { formatFullDay } from '../../../domain/dates';
import { DATE_ORDERS } from '../../../domain/sheets/cells/dateColumns';
import { quote } from '../../../domain/sheets/cells/textCell';
import { plural } from '../../../domain/text';
import { RadioGroup } from '../../forms/RadioGroup';
import { SwitchRow } from '../../forms/SwitchRow';
import { Card } from '../../ui/content/Card';
import { RowGroup } from '../../ui/content/RowGroup';
import { Text } from '../../ui/content/Text';
import { CATEGORY_CHIPS } from '../../item/categoryChips';

const ORDER_LABELS = ['Day first', 'Month first'];

export function Question({ label, detail, ...group }) {
  return (
    <Card style={styles.question}>
      <View>
        <Text variant="strong" level={2}>
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      <RadioGroup label={label} {...group} />
    </Card>
  );
}

/** What the sheet leaves open. Each answer is for all of its rows. */
export function SheetQuestions({ questions: { category, order, year, http }, choices, choose }) {
  return (
    <>
      {category && (
        <Question
          label="Category for the rest"
          detail={`For ${plural(category.count, 'row')} with none of Foothold’s categories`}
          options={CATEGORY_CHIPS}
          value={choices.category}
          onChange={(value) => choose({ category: value })}
        />
      )}
      {order && (
        <Question
          label="Order of day and month"
          detail={`Which day is ${quote(order.text)}?`}
          options={DATE_ORDERS.map((value, index) => ({
            value,
            label: `${ORDER_LABELS[index]}: ${order.readings[index]}`,
          }))}
          value={choices.dateOrder}
          onChange={(dateOrder) => choose({ dateOrder })}
        />
      )}
      {(year || http) && (
        <RowGroup>
          {year && (
            <SwitchRow
              title="Use the next such day"
              detail={`For ${plural(year.count, 'row')} with no year, so ${quote(year.text)} is ${formatFullDay(year.day)}`}
              on={choices.acceptsYears}
              onChange={(acceptsYears) => choose({ acceptsYears })}
            />
          )}
          {http && (
            <SwitchRow
              title="Use https for all"
              detail={`For ${plural(http.count, 'row')} with an http link, which is otherwise left out`}
              on={choices.https}
              onChange={(https) => choose({ https })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: 4, paddingTop: 12, paddingBottom: 8 } });
