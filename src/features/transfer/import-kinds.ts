import BookOpen from 'lucide-react-native/icons/book-open';
import type { ImportKind } from '../../domain/import/layout/fields';
import { PipeIcon, TinIcon } from '../../ui/drawings/glyphs';
import type { IconComponent } from '../../ui/primitives/icon';
import type { TabParams } from '../../widgets/navigation/feature';

/** How each kind of record is shown: its tab, the noun for one, and its icon. */
export const KIND_DETAILS = {
  cellarItems: { tab: 'Cellar', noun: 'container', icon: TinIcon },
  pipes: { tab: 'Rack', noun: 'pipe', icon: PipeIcon },
  pages: { tab: 'Journal', noun: 'page', icon: BookOpen },
} satisfies Record<ImportKind, { tab: keyof TabParams; noun: string; icon: IconComponent }>;
