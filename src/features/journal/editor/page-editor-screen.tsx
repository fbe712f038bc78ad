import { useState, type ReactElement } from 'react';
import { useDeviceStore } from '../../../data/hooks/app-context';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { definePageDraft } from './page-draft';
import { PageEditor } from './page-editor';
import { useDraftFactory } from './use-draft-factory';

/** Opens the editor on the stored draft if there is one, and otherwise afresh. */
export function PageEditorScreen({ route }: ScreenProps<'PageEditor'>): ReactElement {
  const deviceStore = useDeviceStore();
  const createDraft = useDraftFactory(route.params);
  const draftDefinition = definePageDraft(route.params?.pageId);
  const [{ draft, isRestored }, setSource] = useState(() => {
    const storedDraft = deviceStore.get(draftDefinition);
    return { draft: storedDraft ?? createDraft(), isRestored: storedDraft !== null };
  });

  function discardDraft(): void {
    deviceStore.remove(draftDefinition);
    setSource({ draft: createDraft(), isRestored: false });
  }

  if (!draft) return <MissingRecordScreen noun="page" />;
  return (
    <PageEditor
      key={String(isRestored)}
      draft={draft}
      onDiscardDraft={isRestored ? discardDraft : undefined}
    />
  );
}
