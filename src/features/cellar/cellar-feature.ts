import type { Feature } from '../../widgets/navigation/feature';
import { ItemEditorScreen } from './editor/item-editor-screen';
import { HistoryScreen } from './history-screen';
import { ItemScreen } from './item/item-screen';

declare global {
  interface StackParams {
    CellarItem: { itemId: string };
    /** Edits `itemId`, or else adds items, prefilled from `blendId`. */
    CellarItemEditor: { itemId?: string; blendId?: string } | undefined;
    CellarHistory: undefined;
  }
}

export const cellarFeature: Feature = {
  screens: {
    CellarItem: { path: 'items/:itemId', title: 'Cellar item', component: ItemScreen },
    CellarItemEditor: { path: 'item-editor/:itemId?', title: 'Item editor', component: ItemEditorScreen },
    CellarHistory: { path: 'cellar-history', title: 'Cellar history', component: HistoryScreen },
  },
};
