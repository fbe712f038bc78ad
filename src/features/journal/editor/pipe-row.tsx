import { useMemo, type ReactElement } from 'react';
import { useRecords } from '../../../data/hooks/use-records';
import { getPipeName } from '../../../domain/rack/pipe-name';
import { isActive } from '../../../domain/records/record';
import { compareNames } from '../../../domain/text/compare-names';
import { PipeIcon } from '../../../ui/drawings/glyphs';
import { MenuRow } from '../../../ui/fields/menu-row';
import { Text } from '../../../ui/primitives/text';

export function PipeRow({
  pipeId,
  onChange,
}: {
  pipeId: string | null;
  onChange: (pipeId: string | null) => void;
}): ReactElement {
  const { byId } = useRecords('pipes');
  // The linked pipe stays on offer after it is deleted or sold.
  const pipeOptions = useMemo(
    () =>
      [...byId.values()]
        .filter((pipe) => pipe.id === pipeId || (isActive(pipe) && !pipe.disposal))
        .map((pipe) => ({ value: pipe.id, label: getPipeName(pipe) }))
        .sort((left, right) => compareNames(left.label, right.label)),
    [byId, pipeId],
  );
  return (
    <MenuRow
      icon={PipeIcon}
      label="Pipe"
      options={[{ value: null, label: 'None' }, ...pipeOptions]}
      value={pipeId}
      onChange={onChange}
    >
      {pipeOptions.length === 0 && <Text color="ink2">Pipes that you add to the Rack appear here.</Text>}
    </MenuRow>
  );
}
