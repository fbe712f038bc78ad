import type { Services } from '../ports/services';
import { createDevice } from './device';
import { createFiles } from './files';
import { createHttpClients } from './http/http-clients';
import { createImageRenderer } from './image-renderer';
import { createPhotos } from './photos';
import { createPurchaseClient } from './purchase-client';
import { createReminders } from './reminders';
import { createPersistence } from './storage/persistence';
import { createTokenStore } from './token-store';

/** The real version of every port. */
export function createServices({
  databaseName,
  serverUrl,
}: {
  databaseName: string;
  serverUrl: string | null;
}): Services {
  const persistence = createPersistence(databaseName);
  return {
    persistence,
    device: createDevice(),
    files: createFiles(),
    imageRenderer: createImageRenderer(),
    photos: createPhotos(),
    reminders: createReminders(),
    purchaseClient: createPurchaseClient(),
    server: serverUrl
      ? createHttpClients({ baseUrl: serverUrl, tokenStore: createTokenStore(persistence.keyValueStore) })
      : null,
  };
}
