import { foldText } from '../text/fold-text';
import type { BlendName } from './blend-facts';

/** The house to show beside `name`, or '' when `house` is empty or only repeats `name`. */
export function getDisplayHouse({ house, name }: BlendName): string {
  return foldText(house) === foldText(name) ? '' : house.trim();
}

/** "Peterson Nightcap", or "Three Nuns" when `name` equals `house`. */
export function formatBlendName(blendName: BlendName): string {
  return `${getDisplayHouse(blendName)} ${blendName.name}`.trim();
}
