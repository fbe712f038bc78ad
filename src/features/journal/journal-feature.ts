import type { WheelId } from '../../domain/flavors/flavor-wheels';
import type { Feature } from '../../widgets/navigation/feature';
import { FlavorsScreen } from './editor/flavors-screen';
import { PageEditorScreen } from './editor/page-editor-screen';
import { PageScreen } from './page/page-screen';

declare global {
  interface StackParams {
    Page: { pageId: string };
    /** Edits `pageId`, or else starts a new page, prefilled from `blendId` or `cellarItemId`. */
    PageEditor: { pageId?: string; blendId?: string; cellarItemId?: string } | undefined;
    Flavors: { pageId?: string; wheel?: WheelId } | undefined;
  }
}

export const journalFeature: Feature = {
  screens: {
    Page: { path: 'pages/:pageId', title: 'Page', component: PageScreen },
    PageEditor: { path: 'editor/:pageId?', title: 'Page editor', component: PageEditorScreen },
    Flavors: { path: 'flavors/:pageId?', title: 'Flavors', component: FlavorsScreen },
  },
};
