import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../ui/layout/stack';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';

export function StepHeading({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm" style={styles.heading}>
      <Text variant="section" headingLevel={2}>
        {title}
      </Text>
      <Text color="ink2">{children}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.md } });
