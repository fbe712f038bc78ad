import type { ComponentType } from 'react';
import { DeleteAccountScreen } from '../../features/account/delete-account-screen';
import { RefusedChangesScreen } from '../../features/account/refused-changes-screen';
import { requireServer } from '../../features/account/require-server';
import { SignInScreen } from '../../features/account/sign-in-screen';
import { BackupScreen } from '../../features/backup/backup-screen';
import { BlendScreen } from '../../features/blends/blend-screen';
import { CustomBlendEditorScreen } from '../../features/blends/custom-blend-editor-screen';
import { CustomBlendsScreen } from '../../features/blends/custom-blends-screen';
import { CellarScreen } from '../../features/cellar/cellar-screen';
import { ItemEditorScreen } from '../../features/cellar/editor/item-editor-screen';
import { HistoryScreen } from '../../features/cellar/history-screen';
import { ItemScreen } from '../../features/cellar/item/item-screen';
import { FlavorsScreen } from '../../features/journal/editor/flavors-screen';
import { PageEditorScreen } from '../../features/journal/editor/page-editor-screen';
import { PageScreen } from '../../features/journal/page/page-screen';
import { RedrawSignatureScreen } from '../../features/onboarding/redraw-signature-screen';
import { FamilyScreen } from '../../features/palate/family-screen';
import { PalateScreen } from '../../features/palate/palate-screen';
import { PassportScreen } from '../../features/passport/passport-screen';
import { PaywallScreen } from '../../features/premium/paywall-screen';
import { TermsScreen } from '../../features/premium/terms-screen';
import { PipeEditorScreen } from '../../features/rack/pipe-editor-screen';
import { PipeScreen } from '../../features/rack/pipe-screen';
import { RackScreen } from '../../features/rack/rack-screen';
import { CreditsScreen } from '../../features/settings/credits-screen';
import { ErrorLogScreen } from '../../features/settings/error-log-screen';
import { PrivacyScreen } from '../../features/settings/privacy-screen';
import { SettingsScreen } from '../../features/settings/settings-screen';
import { SharePageScreen } from '../../features/sharing/share-page-screen';
import { YearRecapScreen } from '../../features/sharing/year-recap-screen';
import { ExportScreen } from '../../features/transfer/export-screen';
import { ImportScreen } from '../../features/transfer/import-screen';
import { RecentlyDeletedScreen } from '../../features/trash/recently-deleted-screen';
import type { ScreenProps, TabParams, TabProps } from '../../widgets/navigation/feature';

const TAB_COMPONENTS: { [Name in Exclude<keyof TabParams, 'Journal'>]: ComponentType<TabProps<Name>> } = {
  Cellar: CellarScreen,
  Rack: RackScreen,
  Palate: PalateScreen,
  Passport: PassportScreen,
};

const STACK_COMPONENTS: { [Name in Exclude<keyof StackParams, 'Tabs'>]: ComponentType<ScreenProps<Name>> } = {
  Backup: BackupScreen,
  Blend: BlendScreen,
  CellarHistory: HistoryScreen,
  CellarItem: ItemScreen,
  CellarItemEditor: ItemEditorScreen,
  Credits: CreditsScreen,
  CustomBlendEditor: CustomBlendEditorScreen,
  CustomBlends: CustomBlendsScreen,
  DeleteAccount: requireServer(DeleteAccountScreen),
  ErrorLog: ErrorLogScreen,
  Export: ExportScreen,
  FlavorFamily: FamilyScreen,
  Flavors: FlavorsScreen,
  Import: ImportScreen,
  Page: PageScreen,
  PageEditor: PageEditorScreen,
  Paywall: PaywallScreen,
  Pipe: PipeScreen,
  PipeEditor: PipeEditorScreen,
  PremiumTerms: TermsScreen,
  Privacy: PrivacyScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  RefusedChanges: requireServer(RefusedChangesScreen),
  Settings: SettingsScreen,
  SharePage: SharePageScreen,
  SignIn: requireServer(SignInScreen),
  Signature: RedrawSignatureScreen,
  YearRecap: YearRecapScreen,
};

export const SCREEN_COMPONENTS = { ...TAB_COMPONENTS, ...STACK_COMPONENTS };
