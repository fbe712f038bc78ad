import type { AuthClient } from './auth-client';
import type { CommunityClient } from './community-client';
import type { Device } from './device';
import type { Files } from './files';
import type { ImageRenderer } from './image-renderer';
import type { Persistence } from './persistence';
import type { Photos } from './photos';
import type { PurchaseClient } from './purchase-client';
import type { Reminders } from './reminders';
import type { SyncClient } from './sync-client';

export interface ServerClients {
  authClient: AuthClient;
  syncClient: SyncClient;
  communityClient: CommunityClient;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  persistence: Persistence;
  device: Device;
  files: Files;
  imageRenderer: ImageRenderer;
  photos: Photos;
  reminders: Reminders;
  purchaseClient: PurchaseClient;
  /** Null in a phone build that has no server address. */
  server: ServerClients | null;
}
