import { useState } from 'react';
import { useServices } from '../../data/hooks/app-context';
import { useAction, type Action } from '../../data/hooks/use-action';
import type { PickPhotoResult } from '../../ports/photos';

const REFUSAL_MESSAGES: Partial<Record<PickPhotoResult['kind'], string>> = {
  denied: 'Access to photos was not allowed. The pipe will be saved without this photo.',
  'not-an-image': 'That file is not an image. The pipe will be saved without it.',
  'too-large': 'That photo is over 30 MB. The pipe will be saved without it.',
};

/** Picks a photo and scales it down. `error` also covers a photo that is refused. */
export function usePhotoPicker(onPicked: (base64: string) => void): Action<[]> {
  const { photos } = useServices();
  const [refusal, setRefusal] = useState<string | null>(null);
  const pick = useAction('Pick photo', async () => {
    const result = await photos.pickPhoto();
    setRefusal(REFUSAL_MESSAGES[result.kind] ?? null);
    if (result.kind === 'picked') onPicked(result.base64);
  });
  return { ...pick, error: pick.error ?? refusal };
}
