import type { WheelId } from '../../domain/flavors/flavor-wheels';
import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    Page: { pageId: string };
    /** Edits `pageId`, or else starts a new page, prefilled from `blendId` or `cellarItemId`. */
    PageEditor: { pageId?: string; blendId?: string; cellarItemId?: string } | undefined;
    Flavors: { pageId?: string; wheel?: WheelId } | undefined;
  }
}

export const journalFeature: Feature = {
  routes: {
    Page: { path: 'pages/:pageId', title: 'Page' },
    PageEditor: { path: 'editor/:pageId?', title: 'Page editor' },
    Flavors: { path: 'flavors/:pageId?', title: 'Flavors' },
  },
};
