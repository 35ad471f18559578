import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Icon } from '../ui/content/Icon';
import { IconButton } from '../ui/controls/IconButton';
import { InputBox } from './InputBox';

export function SearchField({ value, onChange, label = 'Search by title', placeholder = label }) {
  return (
    <InputBox
      aria-label={label}
      placeholder={placeholder}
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
            icon="clear"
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
