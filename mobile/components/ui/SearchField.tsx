import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, useIsNarrowLayout } from '@/theme';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { ThemedTextInput } from './ThemedTextInput';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="secondaryText" />
      <ThemedTextInput
        role="searchbox"
        label={label}
        placeholder={isNarrow ? 'Search' : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <TextButton
          label="Clear"
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  // A line height pushes the text of a single-line input off centre on iOS.
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_TARGET, padding: spacing.sm, lineHeight: undefined },
  clearButton: { paddingHorizontal: spacing.md },
}));
