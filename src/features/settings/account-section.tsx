import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubject } from '../../data/hooks/use-subject';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { useSyncEngine } from '../../data/sync/sync-hooks';
import { ListRow } from '../../ui/primitives/list-row';
import { Rule } from '../../ui/primitives/rule';
import { SPACING } from '../../ui/theme/tokens';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { SyncNotSetUpNotice } from '../../widgets/sync-not-set-up-notice';
import { SettingsSection } from './settings-section';
import { SignOutSheet } from './sign-out-sheet';
import { SyncSummary } from './sync-summary';

function SignOutRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} label="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutSheet onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

function AccountRows({ engine }: { engine: SyncEngine }): ReactElement | null {
  const navigation = useAppNavigation();
  const status = useSubject(engine.status);
  if (status.phase === 'starting') return null;
  if (status.phase === 'signedOut') {
    return (
      <ListRow
        icon={LogIn}
        label="Sign in"
        hint="Sync your devices"
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <>
      <View style={styles.summary}>
        <SyncSummary engine={engine} status={status} />
      </View>
      <Rule />
      <SignOutRow />
      <ListRow
        isDestructive
        icon={UserX}
        label="Delete account and data"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}

export function AccountSection(): ReactElement {
  const engine = useSyncEngine();
  return (
    <SettingsSection title="Account and sync">
      {engine ? (
        <AccountRows engine={engine} />
      ) : (
        <View style={styles.summary}>
          <SyncNotSetUpNotice />
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACING.md } });
