import { useState, type ChangeEvent, type ReactElement } from 'react';
import { useTheme } from '../theme/theme-context';
import { FONTS, RADII, SIZES, SPACING } from '../theme/tokens';
import { DATE_RANGE } from './date-range';
import type { DateTimeFieldProps } from './date-time-field';
import { Field } from './field';

export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  // A half-typed value, such as the year 0020, stays in the input and out of the form.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setIncompleteValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <Field label={label}>
      <input
        required
        type={mode}
        aria-label={label}
        {...(mode === 'date' && DATE_RANGE)}
        value={incompleteValue ?? value ?? ''}
        onChange={handleChange}
        onBlur={() => setIncompleteValue(null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: SIZES.formRow,
          paddingInline: SPACING.md,
          border: `1px solid ${colors.edge}`,
          borderRadius: RADII.field,
          background: colors.page,
          color: colors.ink,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${FONTS.sans}`,
        }}
      />
    </Field>
  );
}
