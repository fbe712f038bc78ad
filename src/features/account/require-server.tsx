import type { ComponentType, ReactElement } from 'react';
import { useServices } from '../../data/hooks/app-context';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { useSyncEngine } from '../../data/sync/sync-hooks';
import type { ServerClients } from '../../ports/services';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { SyncNotSetUpNotice } from '../../widgets/sync-not-set-up-notice';

export interface ServerScreenProps {
  server: ServerClients;
  engine: SyncEngine;
}

/** Wraps a screen that needs a server, since a link can open it in a build that has none. */
export function requireServer(ServerScreen: ComponentType<ServerScreenProps>): () => ReactElement {
  return function ServerGuard() {
    const { server } = useServices();
    const engine = useSyncEngine();
    if (server && engine) return <ServerScreen server={server} engine={engine} />;
    return (
      <DetailScreen title="Account and sync">
        <SyncNotSetUpNotice />
      </DetailScreen>
    );
  };
}
