import { isTombstone, type Stored } from '../records/record';
import type { Pipe } from '../records/schemas';
import { foldText } from '../text/fold-text';

/** "Peterson Aran 999" for a pipe with a name, or else "Stanwell Billiard". */
export function getPipeName(pipe: Stored<Pipe>): string {
  if (isTombstone(pipe)) return pipe.label;
  const model = pipe.name || pipe.shape;
  const maker = foldText(model).includes(foldText(pipe.maker)) ? '' : pipe.maker;
  return `${maker} ${model}`.trim() || 'Unnamed pipe';
}
