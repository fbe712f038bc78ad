import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ComponentType } from 'react';
import { CellarScreen } from '../../features/cellar/cellar-screen';
import { JournalScreen } from '../../features/journal/journal-screen';
import { PalateScreen } from '../../features/palate/palate-screen';
import { PassportScreen } from '../../features/passport/passport-screen';
import { RackScreen } from '../../features/rack/rack-screen';
import { PipeIcon, TinIcon } from '../../ui/drawings/glyphs';
import type { IconComponent } from '../../ui/primitives/icon';
import type { TabParams, TabProps } from '../../widgets/navigation/feature';

export type TabName = keyof TabParams;

export const TABS: { [Name in TabName]: { icon: IconComponent; component: ComponentType<TabProps<Name>> } } =
  {
    Journal: { icon: BookOpen, component: JournalScreen },
    Cellar: { icon: TinIcon, component: CellarScreen },
    Rack: { icon: PipeIcon, component: RackScreen },
    Palate: { icon: ChartNoAxesColumn, component: PalateScreen },
    Passport: { icon: Stamp, component: PassportScreen },
  };

export const TAB_NAMES = Object.keys(TABS) as TabName[];
