import type { ReactElement } from 'react';
import { useSubject } from '../../data/hooks/use-subject';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { useSyncEngine } from '../../data/sync/sync-hooks';
import { Banner } from '../../widgets/navigation/banner';
import { useSyncAlert } from '../../widgets/use-sync-alert';

/** An alert without an action is shown in Settings alone. */
function AlertBanner({ engine }: { engine: SyncEngine }): ReactElement | null {
  const alert = useSyncAlert(useSubject(engine.status));
  return alert?.action ? <Banner {...alert} /> : null;
}

export function SyncBanner(): ReactElement | null {
  const engine = useSyncEngine();
  return engine && <AlertBanner engine={engine} />;
}
