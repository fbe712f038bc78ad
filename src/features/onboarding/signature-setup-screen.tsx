import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Screen } from '../../ui/layout/screen';
import { Fill } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { SPACING } from '../../ui/theme/tokens';
import { SignatureForm } from './signature-form';

export function SignatureSetupScreen(): ReactElement {
  const isWide = useIsWide();
  return (
    <Screen>
      <Fill role="main" style={isWide ? styles.wideContent : styles.content}>
        <Column>
          <TabHeader title="Your signature" />
        </Column>
        <SignatureForm description="Every page you write carries it, beside the stamp. You can re-draw it in Settings." />
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xl }, wideContent: { paddingTop: 120 } });
