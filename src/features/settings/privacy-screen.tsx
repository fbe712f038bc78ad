import type { ReactElement } from 'react';
import { ArticleScreen } from '../../widgets/navigation/article-screen';

const SECTIONS = {
  'No tracking':
    'There is no advertising, no third-party tracker and no analytics. Errors are logged on this device only.',
  'On this device':
    'Your journal works without an account or a connection. Your date of birth, reminder and drafts are never sent to the sync server, though your phone’s own backup may include them and your journal. Photos are stripped of location data before they are stored.',
  'If you sign in':
    'The sync server stores your email address, pages, cellar, rack, photos, custom blends, signature, units, currency, sharing choice and premium dates. They are not end-to-end encrypted: whoever runs the server can read a synced journal. “Delete account and data” in Settings removes all of it.',
  'If you share wheels':
    'Only the blend and its flavor intensities are sent, with a random number that stops a retry from counting twice. The server keeps the day and no name. Whoever runs the server could still match a wheel to a journal synced there. Viewing a community chart tells the server which blend was asked for.',
  'If you subscribe':
    'Your app store handles the payment. The app keeps only when premium ends and whether the trial was used.',
};

export function PrivacyScreen(): ReactElement {
  return <ArticleScreen title="Privacy" sections={SECTIONS} />;
}
