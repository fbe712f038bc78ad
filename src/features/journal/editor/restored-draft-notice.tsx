import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { Notice } from '../../../ui/primitives/notice';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        message="Your draft is as you left it."
        action={{ label: 'Start over', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Discard this draft?"
          message="What you wrote in it has not been saved as a page."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
