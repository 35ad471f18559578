import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Icon } from '../ui/content/Icon';
import { IconButton } from '../ui/controls/IconButton';
import { InputBox } from './InputBox';

export function SearchField({ value, onChange }) {
  return (
    <InputBox
      aria-label="Search by title"
      placeholder="Search by title"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" color="muted" style={styles.icon} />}
      after={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.gutter },
  icon: { marginLeft: 12, marginRight: -4 },
});
