import { useDatabase, useServices } from '../../../data/hooks/app-context';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { useRecord } from '../../../data/hooks/use-records';
import type { PageDraft } from '../../../data/page-drafts';
import { findDefaultTin } from '../../../domain/cellar/tin-choices';
import { toWallClockTime } from '../../../domain/dates/calendar-date';
import {
  createEmptyPageForm,
  getAutofilledFacts,
  toPageForm,
  type PageFormValues,
} from '../../../domain/journal/page-form';

/** Returns a function that builds what the editor starts from, or null when the page to edit does not exist. */
export function useDraftFactory({
  pageId,
  blendId,
  cellarItemId,
}: StackParams['PageEditor'] = {}): () => PageDraft | null {
  const database = useDatabase();
  const { createId } = useServices().persistence;
  const { findBlend } = useBlendLookup();
  const page = useRecord('pages', pageId);
  const requestedTin = useRecord('cellarItems', cellarItemId);

  function findLastUsedPipeId(): string | null {
    const lastPipeId = database.pages.getSnapshot().active[0]?.pipeId;
    return (
      database.pipes.getSnapshot().active.find((pipe) => pipe.id === lastPipeId && !pipe.disposal)?.id ?? null
    );
  }

  function createNewPageForm(): PageFormValues {
    const values = { ...createEmptyPageForm(toWallClockTime(new Date())), pipeId: findLastUsedPipeId() };
    const blend = findBlend(requestedTin?.blendId ?? blendId ?? '');
    if (!blend) return values;
    const reference = { blendId: blend.id, formerName: requestedTin?.formerName ?? null };
    const tin = requestedTin ?? findDefaultTin(database.cellarItems.getSnapshot().active, reference);
    const facts = getAutofilledFacts(blend, database.pages.getSnapshot().active);
    return { ...values, blend: reference, facts, cellarItemId: tin?.id ?? null };
  }

  return () => {
    if (pageId === undefined) {
      return { id: createId(), base: null, sourceId: cellarItemId ?? blendId, values: createNewPageForm() };
    }
    return page ? { id: createId(), base: page, values: toPageForm(page) } : null;
  };
}
