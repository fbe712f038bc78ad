import type { Persistence } from '../../../src/ports/persistence';
import { describeDamageContract } from './damage-contract';
import { describeDatabaseContract } from './database-contract';
import { describeLifecycleContract } from './lifecycle-contract';
import { describeRowStoreContract } from './row-store-contract';
import { describeRxStorageContract } from './rx-storage-contract';

/** What holds on every platform. `createPersistence` returns empty storage that is removed when the test ends. */
export function describeStorageContract(createPersistence: () => Persistence) {
  describeRowStoreContract(createPersistence);
  describeRxStorageContract(createPersistence);
  describeDatabaseContract(createPersistence);
  describeDamageContract(createPersistence);
  describeLifecycleContract(createPersistence);
}
