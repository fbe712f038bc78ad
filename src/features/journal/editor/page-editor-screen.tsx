import { useState, type ReactElement } from 'react';
import { useDeviceStore, useServices } from '../../../data/hooks/app-context';
import { definePageDrafts, type PageDraft } from '../../../data/page-drafts';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { PageEditor } from './page-editor';
import { useDraftFactory } from './use-draft-factory';

/** Opens the editor on the latest stored draft if there is one, and otherwise afresh. */
export function PageEditorScreen({ route }: ScreenProps<'PageEditor'>): ReactElement {
  const deviceStore = useDeviceStore();
  const { createId } = useServices().persistence;
  const createDraft = useDraftFactory(route.params);
  const [{ draft, restoredId }, setSource] = useState<{ draft: PageDraft | null; restoredId?: string }>(
    () => {
      const [storedDraft] = deviceStore.get(definePageDrafts(route.params?.pageId));
      return storedDraft
        ? { draft: { ...storedDraft, id: createId() }, restoredId: storedDraft.id }
        : { draft: createDraft() };
    },
  );

  if (!draft) return <MissingRecordScreen noun="page" />;
  return (
    <PageEditor
      key={draft.id}
      draft={draft}
      restoredId={restoredId}
      onStartOver={() => setSource({ draft: createDraft() })}
    />
  );
}
