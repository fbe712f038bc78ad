import { useMemo, type ReactElement } from 'react';
import { useRecords } from '../../../data/hooks/use-records';
import { getYear } from '../../../domain/dates/calendar-date';
import { getPipeName } from '../../../domain/rack/pipe-name';
import { isActive, type Stored } from '../../../domain/records/record';
import type { Pipe } from '../../../domain/records/schemas';
import { capitalizeText, joinDetails } from '../../../domain/text/format-text';
import { compareNames } from '../../../domain/text/compare-names';
import { PipeIcon } from '../../../ui/drawings/glyphs';
import type { Option } from '../../../ui/fields/option';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { Text } from '../../../ui/primitives/text';
import { EditorRow } from './editor-row';

/** The description tells apart two pipes of one maker and shape. */
function toOption(pipe: Stored<Pipe>): Option<string> {
  const details = isActive(pipe)
    ? [pipe.material, pipe.acquiredAt && `since ${getYear(pipe.acquiredAt)}`]
    : ['deleted'];
  return { value: pipe.id, label: getPipeName(pipe), description: capitalizeText(joinDetails(details)) };
}

interface PipeRowProps {
  pipeId: string | null;
  isNewPage: boolean;
  onChange: (pipeId: string | null) => void;
}

export function PipeRow({ pipeId, isNewPage, onChange }: PipeRowProps): ReactElement {
  const lastUsedPipeId = useRecords('pages').active[0]?.pipeId;
  const isLastUsed = isNewPage && pipeId !== null && pipeId === lastUsedPipeId;
  const { byId } = useRecords('pipes');
  // The linked pipe stays on offer after it is deleted or sold.
  const pipeOptions = useMemo(
    () =>
      [...byId.values()]
        .filter((pipe) => pipe.id === pipeId || (isActive(pipe) && !pipe.disposal))
        .map(toOption)
        .sort((left, right) => compareNames(left.label, right.label)),
    [byId, pipeId],
  );
  return (
    <EditorRow
      icon={PipeIcon}
      label="Pipe"
      value={pipeOptions.find(({ value }) => value === pipeId)?.label}
      hint={isLastUsed ? 'Last used' : undefined}
      renderSheet={(closeSheet) => (
        <OptionSheet
          label="Pipe"
          options={[{ value: null, label: 'None' }, ...pipeOptions]}
          value={pipeId}
          onChange={onChange}
          onClose={closeSheet}
        >
          {pipeOptions.length === 0 && <Text color="ink2">Pipes that you add to the Rack appear here.</Text>}
        </OptionSheet>
      )}
    />
  );
}
