import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Table } from '../../../domain/import/files/table';
import type { Layout } from '../../../domain/import/layout/detect-layout';
import { IMPORT_KINDS, type ImportKind } from '../../../domain/import/layout/fields';
import { joinDetails } from '../../../domain/text/format-text';
import { MenuRow } from '../../../ui/fields/menu-row';
import { SegmentedControl } from '../../../ui/fields/segmented-control';
import { Stack } from '../../../ui/layout/stack';
import { Text } from '../../../ui/primitives/text';
import { KIND_DETAILS } from '../import-kinds';
import type { ImportSource } from '../use-import-source';

interface SourceHeadingProps {
  source: ImportSource;
  table: Table;
  layout: Layout;
  onChangeTable: (table: Table) => void;
  onChangeKind: (kind: ImportKind) => void;
}

const KIND_OPTIONS = IMPORT_KINDS.map((kind) => ({ value: kind, label: KIND_DETAILS[kind].tab }));

/** Names the file, and chooses its sheet and the list that it goes into. */
export function SourceHeading({
  source,
  table,
  layout,
  onChangeTable,
  onChangeKind,
}: SourceHeadingProps): ReactElement {
  const tableOptions = source.tables.map(({ name }, index) => ({ value: index, label: name }));
  return (
    <Stack>
      <View>
        <Text variant="label" color="ink2">
          {joinDetails([layout.format.label, tableOptions.length === 1 && table.name])}
        </Text>
        <Text variant="section">{source.name}</Text>
        {tableOptions.length > 1 && (
          <MenuRow
            label="Sheet"
            hint={`${tableOptions.length} sheets`}
            options={tableOptions}
            value={source.tables.indexOf(table)}
            onChange={(index) => onChangeTable(source.tables[index] ?? table)}
          />
        )}
      </View>
      <SegmentedControl
        label="Import into"
        options={KIND_OPTIONS}
        value={layout.kind}
        onChange={onChangeKind}
      />
    </Stack>
  );
}
