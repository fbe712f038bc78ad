import { accountFeature } from '../features/account/account-feature';
import { backupFeature } from '../features/backup/backup-feature';
import { blendsFeature } from '../features/blends/blends-feature';
import { cellarFeature } from '../features/cellar/cellar-feature';
import { journalFeature } from '../features/journal/journal-feature';
import { onboardingFeature } from '../features/onboarding/onboarding-feature';
import { palateFeature } from '../features/palate/palate-feature';
import { premiumFeature } from '../features/premium/premium-feature';
import { rackFeature } from '../features/rack/rack-feature';
import { settingsFeature } from '../features/settings/settings-feature';
import { sharingFeature } from '../features/sharing/sharing-feature';
import { transferFeature } from '../features/transfer/transfer-feature';
import { trashFeature } from '../features/trash/trash-feature';
import type { Feature } from '../widgets/navigation/feature';

export const FEATURES: Feature[] = [
  onboardingFeature,
  journalFeature,
  blendsFeature,
  cellarFeature,
  rackFeature,
  palateFeature,
  sharingFeature,
  trashFeature,
  settingsFeature,
  accountFeature,
  premiumFeature,
  transferFeature,
  backupFeature,
];
