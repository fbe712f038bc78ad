import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Stamp from 'lucide-react-native/icons/stamp';
import { PipeIcon, TinIcon } from '../../ui/drawings/glyphs';
import type { IconComponent } from '../../ui/primitives/icon';
import type { TabParams } from '../../widgets/navigation/feature';

type TabName = keyof TabParams;

export const TAB_ICONS: Record<TabName, IconComponent> = {
  Journal: BookOpen,
  Cellar: TinIcon,
  Rack: PipeIcon,
  Palate: ChartNoAxesColumn,
  Passport: Stamp,
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];
