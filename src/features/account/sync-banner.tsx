import { useState, type ReactElement } from 'react';
import { useSubject } from '../../data/hooks/use-subject';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { useSyncEngine } from '../../data/sync/sync-hooks';
import { isStoppedPhase } from '../../data/sync/sync-status';
import { Banner } from '../../widgets/navigation/banner';
import { useSyncAlert } from '../../widgets/use-sync-alert';

/** An alert without an action is shown in Settings alone, as are refusals once they have been reviewed. */
function AlertBanner({ engine }: { engine: SyncEngine }): ReactElement | null {
  const status = useSubject(engine.status);
  const alert = useSyncAlert(status);
  const [reviewedMessage, setReviewedMessage] = useState<string | null>(null);
  if (!alert?.action || alert.message === reviewedMessage) return null;
  const { message, action } = alert;

  function openAlert(): void {
    if (!isStoppedPhase(status.phase)) setReviewedMessage(message);
    action.onPress();
  }

  return <Banner message={message} action={{ label: action.label, onPress: openAlert }} />;
}

export function SyncBanner(): ReactElement | null {
  const engine = useSyncEngine();
  return engine && <AlertBanner engine={engine} />;
}
