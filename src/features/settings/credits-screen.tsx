import type { ReactElement } from 'react';
import { ArticleScreen } from '../../widgets/navigation/article-screen';

const SECTIONS = {
  Catalog:
    'Most blend facts were gathered from TabacWiki, which appears to draw on the contributors of tobaccoreviews.com. Strength is their reviewers’ consensus, regrouped into five steps. Styles, aliases, flavor notes and aroma weights are model-labelled, and aroma profiles are estimates, not tastings. Blend and house names belong to their owners, who do not endorse this app.',
  Type: 'Newsreader by Production Type, Hanken Grotesk by Hanken Design Co. and IBM Plex Mono by IBM, each under the SIL Open Font License.',
  Software:
    'Built on Expo, React Native, React Navigation, RxDB and SQLite, with icons from Lucide. Spreadsheets are read with Papa Parse and SheetJS (Apache License 2.0).',
};

export function CreditsScreen(): ReactElement {
  return <ArticleScreen title="Credits" sections={SECTIONS} />;
}
