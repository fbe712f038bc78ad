import * as z from 'zod';
import { pageFormValuesSchema } from '../domain/journal/page-form';
import { pageSchema } from '../domain/records/schemas';
import { defineDeviceValue, type DeviceStore, type DeviceValue } from './device-store';

const pageDraftSchema = z.object({
  /** Each open editor has its own, so that two browser tabs never overwrite each other's words. */
  id: z.string(),
  /** The page as it was when editing began, so that saving writes only what changed since. Null for a new page. */
  base: pageSchema.nullable(),
  /** The id of the blend or cellar item from which a new page was started. */
  sourceId: z.string().optional(),
  values: pageFormValuesSchema,
});
const pageDraftsSchema = z.array(pageDraftSchema);
const NO_DRAFTS: PageDraft[] = [];

export type PageDraft = z.infer<typeof pageDraftSchema>;

/** The drafts of `pageId`, or of a new page, the latest first. */
export function definePageDrafts(pageId: string | undefined): DeviceValue<PageDraft[]> {
  return defineDeviceValue(`pageDrafts/${pageId ?? 'new'}`, pageDraftsSchema, NO_DRAFTS);
}

function listOtherDrafts(deviceStore: DeviceStore, { base }: PageDraft, excludedId: string): PageDraft[] {
  return deviceStore.get(definePageDrafts(base?.id)).filter(({ id }) => id !== excludedId);
}

export function findStoredDraft(deviceStore: DeviceStore, { id, base }: PageDraft): PageDraft | undefined {
  return deviceStore.get(definePageDrafts(base?.id)).find((draft) => draft.id === id);
}

/** Returns false when storage refuses the draft, which then lasts only until the app closes. */
export function saveDraft(
  deviceStore: DeviceStore,
  draft: PageDraft,
  replacedId: string = draft.id,
): boolean {
  try {
    deviceStore.set(definePageDrafts(draft.base?.id), [
      draft,
      ...listOtherDrafts(deviceStore, draft, replacedId),
    ]);
    return true;
  } catch {
    return false;
  }
}

export function removeDraft(deviceStore: DeviceStore, draft: PageDraft): void {
  const otherDrafts = listOtherDrafts(deviceStore, draft, draft.id);
  if (otherDrafts.length > 0) deviceStore.set(definePageDrafts(draft.base?.id), otherDrafts);
  else deviceStore.remove(definePageDrafts(draft.base?.id));
}
