import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen } from '../../ui/layout/screen';
import { Fill } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { SPACING } from '../../ui/theme/tokens';
import { Cover } from './cover';
import { SignatureForm } from './signature-form';

export function SignatureSetupScreen(): ReactElement {
  const isWide = useIsWide();
  return (
    <Screen>
      <Fill role="main" style={styles.panes}>
        {isWide && <Cover />}
        <Fill>
          <Fill style={isWide ? styles.wideContent : styles.content}>
            <Column>
              <TabHeader title="Your signature" />
            </Column>
            <SignatureForm description="Every page you write carries it, beside the stamp. You can re-draw it in Settings." />
          </Fill>
        </Fill>
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  content: { paddingTop: SPACING.xl },
  wideContent: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingTop: 160 },
});
