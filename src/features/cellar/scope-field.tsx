import type { ReactElement } from 'react';
import { Field } from '../../ui/fields/field';
import { SegmentedControl } from '../../ui/fields/segmented-control';

interface ScopeFieldProps {
  itemCount: number;
  isAll: boolean;
  onChange: (isAll: boolean) => void;
}

/** Chooses whether a change applies to all of `itemCount` identical items or to one. */
export function ScopeField({ itemCount, isAll, onChange }: ScopeFieldProps): ReactElement | null {
  if (itemCount === 1) return null;
  const options = [
    { value: true, label: `All ${itemCount}` },
    { value: false, label: 'Just one' },
  ];
  return (
    <Field label="Apply to">
      <SegmentedControl label="Apply to" options={options} value={isAll} onChange={onChange} />
    </Field>
  );
}
