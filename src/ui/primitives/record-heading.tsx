import type { ReactElement } from 'react';
import { Stack } from '../layout/stack';
import { Rule } from './rule';
import { Text } from './text';

/** The heading of a blend, tin or pipe: its maker in italics, then its name over a double rule. */
export function RecordHeading({ overline, title }: { overline: string; title: string }): ReactElement {
  return (
    <Stack gap="xs">
      {overline !== '' && (
        <Text variant="subtitle" color="ink2">
          {overline}
        </Text>
      )}
      <Text variant="heroSmall" headingLevel={1} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Rule variant="double" />
    </Stack>
  );
}
