import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    CellarItem: { itemId: string };
    /** Edits `itemId`, or else adds items, prefilled from `blendId`. */
    CellarItemEditor: { itemId?: string; blendId?: string } | undefined;
    CellarHistory: undefined;
  }
}

export const cellarFeature: Feature = {
  routes: {
    CellarItem: { path: 'items/:itemId', title: 'Cellar item', tab: 'Cellar' },
    CellarItemEditor: { path: 'item-editor/:itemId?', title: 'Item editor', tab: 'Cellar' },
    CellarHistory: { path: 'cellar-history', title: 'Cellar history', tab: 'Cellar' },
  },
};
