import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '../ui/overlays/sheet';
import { DISCARD_SHEET_LABELS, DiscardPrompt } from './discard-prompt';
import { useUnloadWarning } from './navigation/use-unload-warning';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  onClose: () => void;
  /** Unmounted while the prompt shows, so the caller must hold their values. */
  children: ReactNode;
}

/** A sheet with Cancel that, while `hasChanges`, asks before it closes. */
export function FormSheet({ title, hasChanges, onClose, children }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useUnloadWarning(hasChanges);

  // The same `Sheet` element either way: iOS cannot dismiss two stacked modals at once.
  if (isConfirming) {
    return (
      <Sheet {...DISCARD_SHEET_LABELS} onClose={() => setIsConfirming(false)}>
        <DiscardPrompt onDiscard={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} closeLabel="Cancel" onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
      {children}
    </Sheet>
  );
}
