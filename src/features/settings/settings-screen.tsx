import BookMarked from 'lucide-react-native/icons/book-marked';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { HealthWarning } from '../../ui/primitives/health-warning';
import { ListRow } from '../../ui/primitives/list-row';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { PreferencesSection } from './preferences-section';
import { PremiumSection } from './premium-section';
import { ReminderSection } from './reminder-section';
import { SettingsSection } from './settings-section';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <DetailScreen title="Settings">
      <AccountSection />
      <PreferencesSection />
      <ReminderSection />
      <PremiumSection />
      <DataSection />
      <SettingsSection title="About">
        <ListRow icon={Shield} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow icon={BookMarked} label="Credits" onPress={() => navigation.navigate('Credits')} />
        <ListRow icon={ScrollText} label="Error log" onPress={() => navigation.navigate('ErrorLog')} />
      </SettingsSection>
      <HealthWarning />
    </DetailScreen>
  );
}
