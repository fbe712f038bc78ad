import type { Feature } from '../../widgets/navigation/feature';
import { SharePageScreen } from './share-page-screen';
import { YearRecapScreen } from './year-recap-screen';

declare global {
  interface StackParams {
    SharePage: { pageId: string };
    YearRecap: { year: string };
  }
}

export const sharingFeature: Feature = {
  screens: {
    SharePage: { path: 'pages/:pageId/share', title: 'Share image', component: SharePageScreen },
    YearRecap: { path: 'recap/:year', title: 'Year recap', component: YearRecapScreen },
  },
};
