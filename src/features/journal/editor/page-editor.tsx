import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useDeviceStore } from '../../../data/hooks/app-context';
import { saveDraft, type PageDraft } from '../../../data/page-drafts';
import type { WheelId } from '../../../domain/flavors/flavor-wheels';
import { MAX_NOTES_LENGTH } from '../../../domain/records/schemas';
import { FormTextField } from '../../../ui/fields/form-text-field';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { Rule } from '../../../ui/primitives/rule';
import { DetailScreen } from '../../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { useUnloadWarning } from '../../../widgets/navigation/use-unload-warning';
import { BlendSection } from './blend-section';
import { PipeRow } from './pipe-row';
import { RatingField } from './rating-field';
import { RestoredDraftNotice } from './restored-draft-notice';
import { TinRow } from './tin-row';
import { useDraftStorage } from './use-draft-storage';
import { usePageForm } from './use-page-form';
import { useSavePage } from './use-save-page';
import { WheelButtons } from './wheel-buttons';
import { WhenRow } from './when-row';

interface PageEditorProps {
  draft: PageDraft;
  /** The id of the stored draft that `draft` continues, if any. */
  restoredId: string | undefined;
  onStartOver: () => void;
}

export function PageEditor({ draft, restoredId, onStartOver }: PageEditorProps): ReactElement {
  const { base } = draft;
  const navigation = useAppNavigation();
  const deviceStore = useDeviceStore();
  const form = usePageForm(draft.values);
  const { isDraftSafe, discardDraft } = useDraftStorage(form, draft, restoredId);
  useUnloadWarning(!isDraftSafe);
  const { control } = form;
  const { errors } = useFormState({ control });
  const save = useSavePage(form, base, discardDraft);
  // Repeated beside Save, because the field may be scrolled out of view.
  const formError =
    errors.blend || errors.rating ? 'A page needs a blend and a rating.' : errors.notes?.message;

  function startOver(): void {
    discardDraft();
    onStartOver();
  }

  function openFlavors(wheel: WheelId): void {
    saveDraft(deviceStore, { ...draft, values: form.getValues() });
    navigation.navigate('Flavors', base ? { pageId: base.id, wheel } : { wheel });
  }

  const footer = (
    <>
      {!isDraftSafe && (
        <Notice
          isError
          message="This device is out of storage. Keep the app open until this page is saved."
        />
      )}
      <Notice isError message={save.error ?? formError} />
      <Button icon={Stamp} label="Save" onPress={save.run} />
    </>
  );
  return (
    <DetailScreen title={base ? 'Edit page' : 'New page'} footer={footer}>
      {restoredId !== undefined && <RestoredDraftNotice onDiscard={startOver} />}
      <BlendSection form={form} />
      <View>
        <Rule />
        <Controller
          control={control}
          name="tastedAt"
          render={({ field }) => <WhenRow tastedAt={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="pipeId"
          render={({ field }) => <PipeRow pipeId={field.value} isNewPage={!base} onChange={field.onChange} />}
        />
        <TinRow form={form} isNewPage={!base} />
        <Controller
          control={control}
          name="rating"
          render={({ field }) => (
            <RatingField rating={field.value} error={errors.rating?.message} onChange={field.onChange} />
          )}
        />
        <Rule />
        <WheelButtons form={form} onOpen={openFlavors} />
        <Rule />
      </View>
      <FormTextField
        multiline
        isBorderless
        control={control}
        name="notes"
        label="Notes"
        placeholder="What did you notice?"
        lengthLimit={MAX_NOTES_LENGTH}
      />
    </DetailScreen>
  );
}
