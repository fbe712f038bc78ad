import type { ReactElement } from 'react';
import { Button } from '../ui/primitives/button';
import { Text } from '../ui/primitives/text';

export const DISCARD_SHEET_LABELS = { title: 'Discard your changes?', closeLabel: 'Keep editing' };

/** The content of the sheet that asks before unsaved input is discarded. */
export function DiscardPrompt({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <>
      <Text color="ink2">What you entered here has not been saved.</Text>
      <Button variant="danger" label="Discard" onPress={onDiscard} />
    </>
  );
}
