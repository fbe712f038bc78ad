import { useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Row } from '../layout/stack';
import { Chip } from '../primitives/chip';
import { createStylesHook, useTheme } from '../theme/theme-context';
import { FONTS, RADII, SIZES, SPACING } from '../theme/tokens';
import { ChipScroller } from './chip-scroller';
import { Field, type FieldProps } from './field';

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.9;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'maxLength' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  /** Shows a counter near and past the limit. Text is never cut; the form's validation refuses it. */
  lengthLimit?: number;
  /** Common values, each one tap away. */
  suggestions?: string[];
  /** Draws the text straight on the screen, for a long entry that ends a form. */
  isBorderless?: boolean;
  ref?: Ref<TextInput>;
}

function formatCounter(length: number, lengthLimit: number = Infinity): string | undefined {
  if (length < lengthLimit * COUNTER_THRESHOLD) return undefined;
  return `${length.toLocaleString('en')} of ${lengthLimit.toLocaleString('en')} characters`;
}

export function TextField({
  label,
  hint,
  error,
  lengthLimit,
  suggestions = [],
  isBorderless,
  onChange,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = formatCounter(inputProps.value.length, lengthLimit);
  const shownError = inputProps.value.length > (lengthLimit ?? Infinity) ? `Too long: ${counter}` : error;
  return (
    <View>
      <Field label={label} hint={counter ?? hint} error={shownError}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(shownError)}
          placeholderTextColor={colors.ink2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.value === '' && styles.empty,
            isFocused && styles.focused,
            Boolean(shownError) && styles.invalid,
            isBorderless && styles.borderless,
          ]}
        />
      </Field>
      {suggestions.length > 0 && (
        <ChipScroller>
          <Row canWrap style={styles.suggestions}>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                isSelected={suggestion === inputProps.value}
                onPress={() => onChange(suggestion)}
              />
            ))}
          </Row>
        </ChipScroller>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: SIZES.formRow,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
    color: colors.ink,
    fontFamily: FONTS.serif,
    fontSize: 18,
  },
  suggestions: { paddingTop: SPACING.xs },
  // `fieldSizing` makes a browser's text area grow with its text, as a phone's does.
  multiline: {
    fieldSizing: 'content',
    minHeight: 132,
    // On a phone the field scrolls past this height, so that the caret stays above the keyboard.
    maxHeight: Platform.select({ native: 180, default: 300 }),
    fontSize: 17,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  empty: { fontFamily: FONTS.serifItalic },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
  borderless: {
    paddingHorizontal: 0,
    paddingTop: SPACING.xs,
    borderWidth: 0,
    borderRadius: 0,
    outlineWidth: 0,
    backgroundColor: 'transparent',
  },
}));
