import type { ReactElement } from 'react';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { describeRowNumbers } from '../../../domain/import/summary/describe-preview';
import { describeRow } from '../../../domain/import/summary/describe-row';
import type { ImportPreview } from '../../../domain/import/preview-import';
import { groupBy } from '../../../domain/lists';
import { formatCount } from '../../../domain/text/format-text';
import { Text } from '../../../ui/primitives/text';
import { EntryRow } from '../entry-row';
import { ExpandableSection } from './expandable-section';

const MAX_SKIPPED_RANGE_COUNT = 200;

/** Each row as it was read, then the rows that were skipped and why. */
export function RowSections({ preview: { rows, skippedRows } }: { preview: ImportPreview }): ReactElement {
  const preferences = usePreferences();
  return (
    <>
      <ExpandableSection
        title="To be added"
        note={formatCount(rows.length, 'row')}
        items={rows}
        initialCount={5}
        renderItem={({ rowNumber, title, drafts }) => (
          <EntryRow key={rowNumber} title={title} details={describeRow(drafts, preferences)}>
            <Text variant="meta" color="ink2">
              Row {rowNumber}
            </Text>
          </EntryRow>
        )}
      />
      <ExpandableSection
        title="Skipped"
        note={formatCount(skippedRows.length, 'row')}
        items={[...groupBy(skippedRows, ({ reason }) => reason)]}
        initialCount={Infinity}
        renderItem={([reason, group]) => (
          <EntryRow
            key={reason}
            title={reason}
            details={describeRowNumbers(
              group.map(({ rowNumber }) => rowNumber),
              MAX_SKIPPED_RANGE_COUNT,
            )}
          />
        )}
      />
    </>
  );
}
