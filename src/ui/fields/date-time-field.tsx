import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate, toTimeOfDay } from '../../domain/dates/calendar-date';
import { formatDate, formatTimeOfDay } from '../../domain/dates/format-date';
import { Row } from '../layout/stack';
import { Chip } from '../primitives/chip';
import { useTheme } from '../theme/theme-context';
import { DATE_RANGE } from './date-range';
import { Field } from './field';

export interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. Null when unknown. */
  value: string | null;
  onChange: (value: string) => void;
  locale: string;
}

/** Noon and a fixed January day keep the value away from daylight saving changes. */
function toLocalDate(mode: DateTimeFieldProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-15T${value}:00`);
}

const DATE_LIMITS = {
  minimumDate: toLocalDate('date', DATE_RANGE.min),
  maximumDate: toLocalDate('date', DATE_RANGE.max),
};

/** The system's picker: iOS draws it inline, Android opens a dialog for as long as it is mounted. */
export function DateTimeField({ label, mode, value, onChange, locale }: DateTimeFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const isInline = Platform.OS === 'ios' && (value !== null || isPicking);
  const formatValue = mode === 'date' ? formatDate : formatTimeOfDay;
  const text = value === null ? 'Not recorded' : formatValue(value, locale);

  function handleValueChange(_event: unknown, date: Date): void {
    setIsPicking(false);
    onChange(mode === 'date' ? toCalendarDate(date) : toTimeOfDay(date));
  }

  return (
    <Field label={label}>
      <Row>
        {!isInline && (
          <Chip
            kind="menu"
            label={text}
            accessibleLabel={`${label}: ${text}`}
            onPress={() => setIsPicking(true)}
          />
        )}
        {(isInline || isPicking) && (
          <DateTimePicker
            accessibilityLabel={label}
            mode={mode}
            {...(mode === 'date' && DATE_LIMITS)}
            value={value === null ? new Date() : toLocalDate(mode, value)}
            accentColor={colors.action}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={handleValueChange}
            onDismiss={() => setIsPicking(false)}
          />
        )}
      </Row>
    </Field>
  );
}
