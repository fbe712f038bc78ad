import type { ReactElement } from 'react';
import { useEraseDevice } from '../data/hooks/app-context';
import { useAction } from '../data/hooks/use-action';
import { ConfirmSheet } from '../ui/overlays/confirm-sheet';

export function EraseDeviceSheet({ onCancel }: { onCancel: () => void }): ReactElement {
  const erase = useAction('Erase device', useEraseDevice());
  return (
    <ConfirmSheet
      isDestructive
      title="Delete all data here?"
      message="Every page, tin, pipe, draft and setting on this device will be erased. Whatever is not synced or backed up is lost for good."
      confirmLabel="Delete everything"
      error={erase.error}
      onConfirm={erase.run}
      onCancel={onCancel}
    />
  );
}
