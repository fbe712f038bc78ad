import { useState, type ReactElement } from 'react';
import { Button } from '../ui/primitives/button';

const INITIAL_ROW_COUNT = 4;
const ROWS_PER_STEP = 20;

interface ExpandableListProps<T> {
  rows: readonly T[];
  /** Must give its element a key. */
  renderRow: (row: T) => ReactElement;
  expandLabel: string;
}

/** The first few of `rows`, with a button that shows more. */
export function ExpandableList<T>({ rows, renderRow, expandLabel }: ExpandableListProps<T>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > rowCount && (
        <Button variant="plain" label={expandLabel} onPress={() => setRowCount(rowCount + ROWS_PER_STEP)} />
      )}
    </>
  );
}
