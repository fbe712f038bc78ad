import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { usePhoto } from '../../data/hooks/use-photo';
import type { PipeFormValues, ValidPipeForm } from '../../domain/rack/pipe-form';
import type { PickPhotoResult } from '../../ports/photos';
import { Row, Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { PipePlate } from './pipe-plate';

const REFUSAL_MESSAGES: Partial<Record<PickPhotoResult['kind'], string>> = {
  denied: 'Access to photos was not allowed. The pipe will be saved without this photo.',
  'not-an-image': 'That file is not an image. The pipe will be saved without it.',
  'too-large': 'That photo is over 30 MB. The pipe will be saved without it.',
};

export function PhotoField({
  control,
}: {
  control: Control<PipeFormValues, unknown, ValidPipeForm>;
}): ReactElement {
  const { photos } = useServices();
  const { field: photoId } = useController({ control, name: 'photoId' });
  const { field: newPhoto } = useController({ control, name: 'newPhotoBase64' });
  const [shape, material] = useWatch({ control, name: ['shape', 'material'] });
  const storedPhotoBase64 = usePhoto(photoId.value);
  const photoBase64 = newPhoto.value ?? storedPhotoBase64;
  const [refusal, setRefusal] = useState<string>();

  const pick = useAction('Pick photo', async () => {
    const result = await photos.pickPhoto();
    setRefusal(REFUSAL_MESSAGES[result.kind]);
    if (result.kind === 'picked') newPhoto.onChange(result.base64);
  });

  function removePhoto(): void {
    photoId.onChange(null);
    newPhoto.onChange(null);
  }

  return (
    <Stack gap="xs">
      <PipePlate shape={shape} material={material} photoBase64={photoBase64} />
      <Row canWrap gap="xl" style={styles.actions}>
        <Button
          variant="plain"
          icon={ImagePlus}
          label={photoBase64 ? 'Replace photo' : 'Add a photo'}
          onPress={pick.run}
        />
        {photoBase64 !== null && <Button variant="plain" label="Remove photo" onPress={removePhoto} />}
      </Row>
      {pick.isRunning && <Notice message="Waiting for the photo…" />}
      <Notice isError message={pick.error ?? refusal} />
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });
