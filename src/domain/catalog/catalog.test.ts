import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { readCatalogFixture } from '../../../test/support/catalog-fixtures';
import { foldText } from '../text/fold-text';
import { blendNameSchema, CUTS, nameSchema, strengthSchema, STYLES } from './blend-facts';
import { findCatalogBlend, isCatalogBlend, listCatalogBlends } from './catalog';
import { COUNTRY_CODES } from './countries';
import { FLAVORINGS } from './flavorings';
import houseRows from './houses.json';
import { LEAVES } from './leaves';

const requiredNameSchema = nameSchema.min(1);
const catalogBlendSchema = z.strictObject({
  id: z.string().regex(/^cat-\d{4}$/),
  house: requiredNameSchema,
  name: requiredNameSchema,
  madeBy: requiredNameSchema,
  countryMade: z.enum(COUNTRY_CODES),
  cut: z.enum(CUTS),
  leaf: z.array(z.enum(LEAVES)).min(1),
  style: z.enum(STYLES),
  strength: strengthSchema,
  flavorings: z.array(z.enum(FLAVORINGS)),
  isPlaceUncertain: z.boolean(),
  isInProduction: z.boolean(),
  series: requiredNameSchema.nullable(),
  aliases: z.array(requiredNameSchema),
  formerNames: z.array(blendNameSchema),
  rank: z.int().positive(),
});

const blends = listCatalogBlends();
const findByName = (house, name) => blends.find((blend) => blend.house === house && blend.name === name);

describe('the catalog', () => {
  it('holds at least 2,000 blends', () => {
    expect(blends.length).toBeGreaterThanOrEqual(2000);
  });

  it('has only valid rows', () => {
    expect(blends.filter((blend) => !catalogBlendSchema.safeParse(blend).success)).toEqual([]);
  });

  it('keeps every issued id on the blend that it was issued for', () => {
    const actualIds = blends
      .map(({ id, house, name }) => ({ id, house, name }))
      .sort((left, right) => left.id.localeCompare(right.id));
    expect(actualIds).toEqual(readCatalogFixture('issued-ids.csv'));
  });

  it('uses no id twice', () => {
    expect(new Set(blends.map((blend) => blend.id)).size).toBe(blends.length);
  });

  it('lists no house and name twice', () => {
    expect(new Set(blends.map(({ house, name }) => foldText(`${house} ${name}`))).size).toBe(blends.length);
  });

  it('has a blend for every row of houses.json', () => {
    const houses = new Set(blends.map((blend) => blend.house));
    expect(houseRows.filter((row) => !houses.has(row.house))).toEqual([]);
  });

  it('marks an unconfirmed place of manufacture', () => {
    expect(findByName('Captain Black', 'Original').isPlaceUncertain).toBe(true);
    expect(findByName('Orlik', 'Golden Sliced').isPlaceUncertain).toBe(false);
  });
});

describe('findCatalogBlend', () => {
  it('returns the blend with defaults for omitted fields', () => {
    expect(findCatalogBlend('cat-0001')).toMatchObject({
      house: 'Peterson',
      name: 'Nightcap',
      countryMade: 'DK',
      flavorings: [],
      isInProduction: true,
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findCatalogBlend('cat-0000')).toBeUndefined();
  });
});

describe('isCatalogBlend', () => {
  it('distinguishes a catalog blend from a custom blend', () => {
    expect(isCatalogBlend(blends[0])).toBe(true);
    expect(isCatalogBlend({ id: 'custom-1', house: 'Peterson', name: 'Nightcap' })).toBe(false);
  });
});
