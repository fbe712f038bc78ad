import type { ReactElement } from 'react';
import { useEraseDevice } from '../data/hooks/app-context';
import { useAction } from '../data/hooks/use-action';
import { useUnsyncedCount } from '../data/sync/sync-hooks';
import { formatCount } from '../domain/text/format-text';
import { Sheet } from '../ui/overlays/sheet';
import { Button } from '../ui/primitives/button';
import { Notice } from '../ui/primitives/notice';
import { Text } from '../ui/primitives/text';

export const ERASE_DEVICE_TITLE = 'Delete all data here?';

export function EraseDeviceConfirmation(): ReactElement {
  const eraseDevice = useEraseDevice();
  const erase = useAction('Erase device', () => eraseDevice());
  const unsyncedCount = useUnsyncedCount() ?? 0;
  return (
    <>
      <Text color="ink2">
        Every page, tin, pipe, draft and setting on this device will be erased. Whatever is not synced or
        backed up is lost for good.
      </Text>
      {unsyncedCount > 0 && (
        <Notice
          isError
          message={`${formatCount(unsyncedCount, 'change has', 'changes have')} not been synced and will be lost.`}
        />
      )}
      <Notice isError message={erase.error} />
      <Button variant="danger" label="Delete everything" onPress={erase.run} />
    </>
  );
}

export function EraseDeviceSheet({ onCancel }: { onCancel: () => void }): ReactElement {
  return (
    <Sheet title={ERASE_DEVICE_TITLE} closeLabel="Cancel" onClose={onCancel}>
      <EraseDeviceConfirmation />
    </Sheet>
  );
}
