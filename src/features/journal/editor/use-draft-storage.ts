import { useFocusEffect } from '@react-navigation/native';
import { dequal as isDeepEqual } from 'dequal/lite';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDeviceStore } from '../../../data/hooks/app-context';
import { findStoredDraft, removeDraft, saveDraft, type PageDraft } from '../../../data/page-drafts';
import type { PageForm } from './use-page-form';

interface DraftStorage {
  /** False while storage refuses the draft. */
  isDraftSafe: boolean;
  /** Removes the draft for good, once it has been saved as a page or given up. */
  discardDraft: () => void;
}

/** Stores `form` as `draft` on every change. `draft` takes the place of the stored draft `restoredId`. */
export function useDraftStorage(
  form: PageForm,
  draft: PageDraft,
  restoredId: string | undefined,
): DraftStorage {
  const deviceStore = useDeviceStore();
  const [isDraftSafe, setIsDraftSafe] = useState(true);
  const isDiscarded = useRef(false);

  useEffect(() => {
    const hasContent = (values: PageDraft['values']): boolean =>
      restoredId !== undefined || !isDeepEqual(values, draft.values);

    function storeChanges(): void {
      const values = { ...form.getValues() };
      const storedDraft = findStoredDraft(deviceStore, draft);
      const isOutdated = storedDraft ? !isDeepEqual(values, storedDraft.values) : hasContent(values);
      if (isOutdated && !isDiscarded.current) setIsDraftSafe(saveDraft(deviceStore, { ...draft, values }));
    }

    if (restoredId) saveDraft(deviceStore, draft, restoredId);
    const unsubscribeFromForm = form.subscribe({ formState: { values: true }, callback: storeChanges });
    // An editor that opens in another tab takes the stored draft over, so this one stores its own again.
    const unsubscribeFromStore = deviceStore.subscribe(
      () => findStoredDraft(deviceStore, draft) ?? storeChanges(),
    );
    return () => {
      unsubscribeFromForm();
      unsubscribeFromStore();
      const storedDraft = findStoredDraft(deviceStore, draft);
      if (storedDraft && !hasContent(storedDraft.values)) removeDraft(deviceStore, draft);
    };
  }, [form, deviceStore, draft, restoredId]);

  // The flavors screen edits the stored draft, not the form.
  useFocusEffect(
    useCallback(() => {
      const storedDraft = findStoredDraft(deviceStore, draft);
      if (storedDraft) form.setValue('flavors', storedDraft.values.flavors);
    }, [form, deviceStore, draft]),
  );

  function discardDraft(): void {
    isDiscarded.current = true;
    removeDraft(deviceStore, draft);
  }

  return { isDraftSafe, discardDraft };
}
