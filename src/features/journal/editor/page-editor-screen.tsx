import { useState, type ReactElement } from 'react';
import type { DeviceStore } from '../../../data/device-store';
import { useDeviceStore, useServices } from '../../../data/hooks/app-context';
import { definePageDrafts, type PageDraft } from '../../../data/page-drafts';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { PageEditor } from './page-editor';
import { useDraftFactory } from './use-draft-factory';

/** The latest stored draft. A page started from a blend or a tin continues only a draft about the same one. */
function findDraftToRestore(
  deviceStore: DeviceStore,
  { pageId, blendId, cellarItemId }: StackParams['PageEditor'] = {},
): PageDraft | undefined {
  const drafts = deviceStore.get(definePageDrafts(pageId));
  const requestedId = cellarItemId ?? blendId;
  if (requestedId === undefined) return drafts[0];
  return drafts.find(({ sourceId, values }) =>
    [sourceId, values.blend?.blendId, values.cellarItemId].includes(requestedId),
  );
}

/** Opens the editor on a stored draft if there is one, and otherwise afresh. */
export function PageEditorScreen({ route }: ScreenProps<'PageEditor'>): ReactElement {
  const deviceStore = useDeviceStore();
  const { createId } = useServices().persistence;
  const createDraft = useDraftFactory(route.params);
  const [{ draft, restoredId }, setSource] = useState<{ draft: PageDraft | null; restoredId?: string }>(
    () => {
      const storedDraft = findDraftToRestore(deviceStore, route.params);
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
