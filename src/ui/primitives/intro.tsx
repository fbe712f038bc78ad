import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../layout/stack';
import { Text } from './text';

/** A large heading over the sentences that open a screen. */
export function Intro({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="heroSmall" headingLevel={2}>
        {title}
      </Text>
      <Text variant="prose" color="ink2">
        {children}
      </Text>
    </Stack>
  );
}
