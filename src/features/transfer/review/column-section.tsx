import { type ReactElement, useState } from 'react';
import type { Layout } from '../../../domain/import/layout/detect-layout';
import { type Field, FIELD_LABELS } from '../../../domain/import/layout/fields';
import { type Column, listAssignableFields } from '../../../domain/import/layout/map-columns';
import { joinDetails } from '../../../domain/text/format-text';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { Chip } from '../../../ui/primitives/chip';
import { EntryRow } from '../entry-row';
import { ExpandableSection } from './expandable-section';

const SHOWN_SAMPLE_COUNT = 3;
const MAX_SAMPLES_LENGTH = 48;

function describeSamples({ samples }: Column): string {
  const text = joinDetails([...new Set(samples)].slice(0, SHOWN_SAMPLE_COUNT)).replace(/\s+/g, ' ');
  return text.length > MAX_SAMPLES_LENGTH ? `${text.slice(0, MAX_SAMPLES_LENGTH)}…` : text || 'Empty';
}

export function ColumnSection({
  layout,
  onChange,
}: {
  layout: Layout;
  onChange: (index: number, field: Field) => void;
}): ReactElement {
  const [openColumn, setOpenColumn] = useState<Column | null>(null);
  return (
    <>
      <ExpandableSection
        title="Columns"
        note="Change any"
        items={layout.columns}
        initialCount={layout.format.id === 'sheet' ? 20 : 3}
        renderItem={(column) => (
          <EntryRow key={column.index} title={column.header} details={describeSamples(column)}>
            <Chip
              kind="menu"
              label={FIELD_LABELS[column.field]}
              accessibleLabel={`${column.header}: ${FIELD_LABELS[column.field]}`}
              onPress={() => setOpenColumn(column)}
            />
          </EntryRow>
        )}
      />
      {openColumn && (
        <OptionSheet
          label={`What is in “${openColumn.header}”?`}
          options={listAssignableFields(layout.kind, layout.format).map((field) => ({
            value: field,
            label: FIELD_LABELS[field],
          }))}
          value={openColumn.field}
          onChange={(field) => onChange(openColumn.index, field)}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}
