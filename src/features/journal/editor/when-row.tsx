import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useToday } from '../../../data/hooks/use-today';
import {
  getDatePart,
  getPrecision,
  getTimePart,
  type WallClockTime,
} from '../../../domain/dates/calendar-date';
import { formatRelativeDateTime } from '../../../domain/dates/format-date';
import { DateTimeField } from '../../../ui/fields/date-time-field';
import { Sheet } from '../../../ui/overlays/sheet';
import { EditorRow } from './editor-row';

export function WhenRow({
  tastedAt,
  onChange,
}: {
  tastedAt: WallClockTime;
  onChange: (tastedAt: WallClockTime) => void;
}): ReactElement {
  const { locale } = usePreferences();
  const today = useToday();
  // An imported page may lack its day or time.
  const date = getPrecision(tastedAt) === 'day' ? getDatePart(tastedAt) : null;
  const time = getTimePart(tastedAt);
  return (
    <EditorRow
      icon={Calendar}
      label="When"
      value={formatRelativeDateTime(tastedAt, today, locale)}
      renderSheet={(closeSheet) => (
        <Sheet title="When" onClose={closeSheet}>
          <DateTimeField
            label="Date"
            mode="date"
            locale={locale}
            value={date}
            onChange={(newDate) => onChange(time ? `${newDate}T${time}` : newDate)}
          />
          {date !== null && (
            <DateTimeField
              label="Time"
              mode="time"
              locale={locale}
              value={time}
              onChange={(newTime) => onChange(`${date}T${newTime}`)}
            />
          )}
        </Sheet>
      )}
    />
  );
}
