import { useState, type ReactElement } from 'react';
import { useAction } from '../../data/hooks/use-action';
import { useSignOut } from '../../data/hooks/use-sign-out';
import { useUnsyncedCount } from '../../data/sync/sync-hooks';
import { formatCount } from '../../domain/text/format-text';
import { Sheet } from '../../ui/overlays/sheet';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { ERASE_DEVICE_TITLE, EraseDeviceConfirmation } from '../../widgets/erase-device-sheet';

export function SignOutSheet({ onCancel }: { onCancel: () => void }): ReactElement {
  const unsyncedCount = useUnsyncedCount() ?? 0;
  const [isErasing, setIsErasing] = useState(false);
  const signOut = useAction('Sign out', useSignOut());

  // The same `Sheet` element either way: iOS cannot present one modal while it dismisses another.
  if (isErasing) {
    return (
      <Sheet title={ERASE_DEVICE_TITLE} closeLabel="Cancel" onClose={onCancel}>
        <EraseDeviceConfirmation />
      </Sheet>
    );
  }
  return (
    <Sheet title="Sign out?" closeLabel="Cancel" onClose={onCancel}>
      <Text color="ink2">
        Your journal stays on this device and stops syncing. If others use this device, you can delete it from
        here too. Your account keeps its copy.
      </Text>
      {unsyncedCount > 0 && (
        <Notice
          message={`${formatCount(unsyncedCount, 'change has', 'changes have')} not reached your account yet.`}
        />
      )}
      <Notice isError message={signOut.error} />
      <Button label="Sign out" onPress={signOut.run} />
      <Button
        variant="danger"
        label="Sign out and delete from this device"
        onPress={() => setIsErasing(true)}
      />
    </Sheet>
  );
}
