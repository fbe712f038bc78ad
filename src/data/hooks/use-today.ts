import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate, type CalendarDate } from '../../domain/dates/calendar-date';

const CLOCK_CHECK_INTERVAL_MS = 30_000;

/** Calls `listener` now and then, and when the app returns to the front. */
export function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Today's date, which stays current while the app is left open. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
