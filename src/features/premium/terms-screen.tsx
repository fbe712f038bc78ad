import type { ReactElement } from 'react';
import { MIN_COMMUNITY_PAGE_COUNT } from '../../domain/community/protocol';
import { ArticleScreen } from '../../widgets/navigation/article-screen';

const SECTIONS = {
  'What Premium is': `Premium shows the community’s aroma chart for catalog blends. A chart needs a connection and at least ${MIN_COMMUNITY_PAGE_COUNT} shared pages, so many blends may have none. Charts are averages of anonymous impressions that no one verifies. They are not advice.`,
  'Payment and renewal':
    'Your store account is charged the price shown when you confirm, or when a free trial ends. The subscription renews automatically for the same period unless you cancel at least 24 hours before the period ends. The store may charge for a renewal during those 24 hours.',
  'The free trial':
    'The trial is for first-time subscribers and can be used once. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
  'Cancelling and refunds':
    'Cancel in your store account, or through “Manage subscription” in Settings. Premium continues to the end of the period. Deleting the app, its data or your sync account does not cancel a subscription. The store handles refunds under its own terms, which also apply.',
  'When Premium ends':
    'Community charts lock again. Your pages, cellar, rack and everything else stay as they are, and stay free.',
  'Adults only':
    'This journal is for adults of legal tobacco purchase age. It sells no tobacco and does not encourage smoking.',
};

export function TermsScreen(): ReactElement {
  return <ArticleScreen title="Terms of use" sections={SECTIONS} />;
}
