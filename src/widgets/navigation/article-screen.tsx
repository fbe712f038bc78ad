import type { ReactElement } from 'react';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen, ScrollColumn } from '../../ui/layout/screen';
import { Stack } from '../../ui/layout/stack';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { Text } from '../../ui/primitives/text';
import { BackButton } from './back-button';

/** A screen of text. `sections` maps each heading to its paragraph. */
export function ArticleScreen({
  title,
  sections,
}: {
  title: string;
  sections: Record<string, string>;
}): ReactElement {
  return (
    <Screen>
      <HeaderBar title={title} left={<BackButton />} />
      {/* Focusable, because it holds no control from which a keyboard could scroll it. */}
      <ScrollColumn role="article" tabIndex={0}>
        {Object.entries(sections).map(([heading, paragraph]) => (
          <Stack key={heading} gap="sm">
            <SectionHeading title={heading} />
            <Text selectable variant="prose">
              {paragraph}
            </Text>
          </Stack>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
