import type { Blend, BlendName, Cut, Style } from './blend-facts';
import catalogRows from './catalog.json';

export interface CatalogBlend extends Blend {
  cut: Cut;
  strength: number;
  countryMade: string;
  style: Style;
  /** The present factory, or the last known one. */
  madeBy: string;
  /** True when `madeBy` or `countryMade` is unconfirmed; the app then says "believed". */
  isPlaceUncertain: boolean;
  /** The least reliable fact: false is shown as "may be discontinued". */
  isInProduction: boolean;
  series: string | null;
  /** Nicknames, stock numbers and translations. Only search reads them. */
  aliases: string[];
  /** Names that older tins of the same blend carry. */
  formerNames: BlendName[];
  /** The 1-based position in catalog.json, which lists the best-known blend first. */
  rank: number;
}

const ROW_DEFAULTS = {
  flavorings: [],
  isPlaceUncertain: false,
  isInProduction: true,
  series: null,
  aliases: [],
  formerNames: [],
} satisfies Partial<CatalogBlend>;

type OptionalField = keyof typeof ROW_DEFAULTS;
type CatalogRow = Omit<CatalogBlend, OptionalField | 'rank'> & Partial<Pick<CatalogBlend, OptionalField>>;

let catalogBlends: CatalogBlend[] | undefined;
let catalogBlendsById: Map<string, CatalogBlend> | undefined;

/** Every catalog blend, best known first. Rows are validated in catalog.test.ts, not at launch. */
export function listCatalogBlends(): readonly CatalogBlend[] {
  catalogBlends ??= (catalogRows as CatalogRow[]).map((row, index) => ({
    ...ROW_DEFAULTS,
    ...row,
    rank: index + 1,
  }));
  return catalogBlends;
}

export function findCatalogBlend(id: string): CatalogBlend | undefined {
  catalogBlendsById ??= new Map(listCatalogBlends().map((blend) => [blend.id, blend]));
  return catalogBlendsById.get(id);
}

export function isCatalogBlend(blend: Blend): blend is CatalogBlend {
  return 'rank' in blend;
}
