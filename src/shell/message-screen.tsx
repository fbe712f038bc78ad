import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScrollColumn } from '../ui/layout/screen';
import { Button } from '../ui/primitives/button';
import { Text } from '../ui/primitives/text';
import { SplashDismissal } from './splash-dismissal';

interface MessageScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function MessageScreen({ title, message, actionLabel, onAction }: MessageScreenProps): ReactElement {
  return (
    <SplashDismissal>
      <Screen>
        <ScrollColumn role="main" contentContainerStyle={styles.content}>
          <Text variant="heroSmall" headingLevel={1}>
            {title}
          </Text>
          <Text color="ink2">{message}</Text>
          <Button label={actionLabel} onPress={onAction} />
        </ScrollColumn>
      </Screen>
    </SplashDismissal>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: 440, justifyContent: 'center' } });
