import type { Persistence } from '../../../src/ports/persistence';

/** Replaces the stored JSON of one page. The database must be closed. */
export async function damageStoredPage(
  persistence: Persistence,
  id: string,
  damageJson: (json: string) => string,
) {
  const rowStore = await persistence.openRowStore(() => {});
  await rowStore.writeRows('pages/0', [id], ([json]) => [{ id, sortKey: '9999', json: damageJson(json) }]);
  await rowStore.close();
}
