import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    SharePage: { pageId: string };
    YearRecap: { year: string };
  }
}

export const sharingFeature: Feature = {
  routes: {
    SharePage: { path: 'pages/:pageId/share', title: 'Share image' },
    YearRecap: { path: 'recap/:year', title: 'Year recap', tab: 'Passport' },
  },
};
