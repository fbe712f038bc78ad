import type { ReactElement } from 'react';
import type { Page } from '../../../domain/records/schemas';
import { getText } from '../../../domain/records/versioned-text';
import { Rule } from '../../../ui/primitives/rule';
import { Text } from '../../../ui/primitives/text';
import { OtherVersions } from '../../../widgets/other-versions';

export function PageNotes({ page }: { page: Page }): ReactElement {
  const notes = getText(page, 'notes').trim();
  return (
    <>
      {notes !== '' && (
        <>
          <Rule />
          <Text selectable variant="prose">
            {notes}
          </Text>
        </>
      )}
      <OtherVersions collection="pages" record={page} field="notes" />
    </>
  );
}
