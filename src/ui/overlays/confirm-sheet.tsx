import type { ReactElement } from 'react';
import { Button } from '../primitives/button';
import { Notice } from '../primitives/notice';
import { Text } from '../primitives/text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    onConfirm,
    onCancel,
    cancelLabel = 'Cancel',
    isDestructive,
    error,
  } = props;
  return (
    <Sheet title={title} closeLabel={cancelLabel} onClose={onCancel}>
      <Text color="ink2">{message}</Text>
      <Notice isError message={error} />
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
    </Sheet>
  );
}
