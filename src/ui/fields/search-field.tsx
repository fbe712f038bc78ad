import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../primitives/icon';
import { IconButton } from '../primitives/icon-button';
import { createStylesHook, useTheme } from '../theme/theme-context';
import { FONTS, RADII, SIZES, SPACING } from '../theme/tokens';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  onFocus,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.ink2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && <IconButton label="Clear search" icon={X} color="ink2" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.well,
  },
  focused: {
    backgroundColor: colors.page,
    outlineColor: colors.action,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    color: colors.ink,
    fontFamily: FONTS.sans,
    // Safari on phones zooms in on a focused field with smaller text.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
