import type { BlendName } from '../domain/catalog/blend-facts';
import type { Page } from '../domain/records/schemas';
import type { StampFacts } from '../ui/drawings/stamp';

export function getStampFacts(page: Page, blendName: BlendName): StampFacts {
  return { code: page.stampCode, house: blendName.house, country: page.country, tastedAt: page.tastedAt };
}
