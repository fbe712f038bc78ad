import type { SyncStatus } from '../data/sync/sync-status';
import { formatCount } from '../domain/text/format-text';
import { useAppNavigation } from './navigation/use-app-navigation';

interface SyncAlert {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The most urgent sync problem that only the collector can resolve, if any. */
export function useSyncAlert({ phase, refusedRecords, unreadableCount }: SyncStatus): SyncAlert | null {
  const navigation = useAppNavigation();
  if (phase === 'signInRequired') {
    return {
      message: 'Sync has stopped. Your journal is safe on this device.',
      action: { label: 'Sign in again', onPress: () => navigation.navigate('SignIn') },
    };
  }
  if (phase === 'differentAccount') {
    return {
      message: 'Sync is paused: this journal belongs to a different account.',
      action: { label: 'Choose', onPress: () => navigation.navigate('SignIn') },
    };
  }
  if (refusedRecords.length > 0) {
    return {
      message: `${formatCount(refusedRecords.length, 'change')} could not be synced.`,
      action: { label: 'Review', onPress: () => navigation.navigate('RefusedChanges') },
    };
  }
  if (unreadableCount > 0) {
    return {
      message: `Update the app to see ${formatCount(unreadableCount, 'change')} made with a newer version.`,
    };
  }
  return null;
}
