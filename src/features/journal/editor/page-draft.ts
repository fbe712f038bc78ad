import * as z from 'zod';
import { defineDeviceValue, type DeviceStore, type DeviceValue } from '../../../data/device-store';
import { pageFormValuesSchema } from '../../../domain/journal/page-form';
import { pageSchema } from '../../../domain/records/schemas';

const pageDraftSchema = z.object({
  /** The page as it was when editing began, so that saving writes only what changed since. Null for a new page. */
  base: pageSchema.nullable(),
  values: pageFormValuesSchema,
});
const storedDraftSchema = pageDraftSchema.nullable();

export type PageDraft = z.infer<typeof pageDraftSchema>;

/** Each saved page can have one draft, and so can the next new page. */
export function definePageDraft(pageId: string | undefined): DeviceValue<PageDraft | null> {
  return defineDeviceValue(`pageDraft/${pageId ?? 'new'}`, storedDraftSchema, null);
}

/** Returns false when storage refuses the draft, which then lasts only until the app closes. */
export function saveDraft(deviceStore: DeviceStore, draft: PageDraft): boolean {
  try {
    deviceStore.set(definePageDraft(draft.base?.id), draft);
    return true;
  } catch {
    return false;
  }
}
