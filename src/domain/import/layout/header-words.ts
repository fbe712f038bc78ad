import type { Field, ImportKind } from './fields';

/**
 * The comma-separated headers of each field. Of two columns that claim a field, the one listed earlier wins. The
 * field's own label is also a header, and comes first unless the list places it.
 */
export type HeaderWords = Partial<Record<Field, string>>;

const MAKER_WORDS =
  'brand, blender, maker, manufacturer, make, mfg, mfr, company, producer, marke, hersteller';
const PURCHASE_WORDS =
  'purchase, purchased, bought, acquired, acquisition, buy, order, ordered, received, added, gekauft, kaufdatum';

const BLEND_WORDS: HeaderWords = {
  house: `${MAKER_WORDS}, blending house, tobacco brand`,
  blend:
    'tobacco, tobacco blend, pipe tobacco, brand blend, name, product, item, item description, mixture, tabak, sorte, mischung',
  style: 'blend type, type, genre, category, family, tobacco type',
  substyle: 'subgenre, sub genre',
  cut: 'schnitt',
  leaf: 'components, tobacco components, contents, leaves',
  flavorings: 'flavouring, topping',
  strength: 'stärke',
  country: 'made, origin',
};

const OWNERSHIP_WORDS: HeaderWords = {
  cost: 'paid, price paid, purchase price, amount paid, price, purchase cost, tin price, spent, preis, einzelpreis, kaufpreis',
  currency: 'währung',
  status: 'state, sealed open, open sealed, zustand',
  disposedAt: 'sold, traded',
};

const COMMON_WORDS: HeaderWords = {
  notes:
    'note, comments, comment, remarks, tasting notes, review, thoughts, impressions, story, description, bemerkung, bemerkungen, notizen',
  recordId: '',
  // Listed so that their cells are never taken for a count, a weight or a cost.
  extra:
    'id, row, index, rating, score, stars, rank, bowls, msrp, retail, shipping, discount, remaining, left, sale price',
  ignored: '',
};

export const HEADER_WORDS: Record<ImportKind, HeaderWords> = {
  cellarItems: {
    ...BLEND_WORDS,
    count:
      'no tins, number tins, tins, qty, count, quantity, tin count, total tins, qty tins, units, containers, stock, hand, qty hand, owned, amount, anzahl, menge, stück',
    openCount: 'tins open, open tins, qty open, tins opened',
    sealedCount: 'tins sealed, sealed tins, qty sealed, number sealed, unopened tins, tins cellared',
    weight:
      'size, tin size, tin weight, package size, pack size, net weight, container size, weight, gewicht, inhalt, größe',
    totalWeight: 'weight total, gesamtgewicht',
    headedCount: 'jars, pouches, bags',
    totalBulkWeight: 'bulk, bulk weight',
    openBulkWeight: '',
    sealedBulkWeight: '',
    weightUnit: 'uom, einheit',
    container: 'container type, packaging, package, pkg, pack, format, form, tin bulk, gebinde, verpackung',
    location: 'where, storage, stored, storage location, shelf, box, bin, place, lagerort, ort',
    tinDate:
      'tin year, date tin, year tin, tinned, vintage, manufacture, manufactured, production, produced, mfg date, year made, year, jahrgang, jahr',
    purchasedAt: PURCHASE_WORDS,
    cellaredAt: 'cellared, cellar, jarred, jar date, sealed, date stored, aging since, eingelagert, unopened',
    openedAt: 'opened, open, geöffnet',
    finishedAt: 'finished, finish date, emptied, empty, aufgeraucht',
    ...OWNERSHIP_WORDS,
    totalCost:
      'total price, total paid, total spent, cost total, price total, line total, subtotal, extended price, ext price, ext, gesamtpreis',
    value: 'worth, current value, market value, estimated value, est value, value now, wert',
    valueCurrency: '',
    totalValue: 'total worth, value total, gesamtwert',
    buyAgain: 'rebuy, would buy again, repurchase, reorder',
    ...COMMON_WORDS,
    // The app derives age, and a sheet's own is soon stale.
    ignored: 'age, aged, years aged, age years, alter',
  },
  pipes: {
    name: 'pipe, model, nickname, line, series, pfeife, modell',
    maker: `${MAKER_WORDS}, carver, pipe maker, artisan`,
    shape: 'pipe shape, model shape, shape model, form',
    material: 'bowl material, wood',
    provenance: 'new estate, estate new, how acquired, source, herkunft',
    condition: 'zustand',
    acquiredAt: PURCHASE_WORDS,
    ...OWNERSHIP_WORDS,
    ...COMMON_WORDS,
  },
  pages: {
    tastedAt: 'date time, tasted, smoked, tasting, session, when, timestamp, day, datum',
    time: 'time day, uhrzeit, zeit',
    ...BLEND_WORDS,
    pipe: 'pipe used, pfeife',
    rating: 'score, stars, overall, overall rating, overall score, grade, bewertung',
    flavors:
      'flavours, flavor, flavour, flavor notes, flavour notes, aromas, aroma, taste, aromen, geschmack',
    stampCode: '',
    pipeId: '',
    cellarItemId: '',
    ...COMMON_WORDS,
  },
};

const PURCHASE_PATTERN = /\b(purchased?|bought|acquired)\b|^(date|datum)$/;

/** For headings that HEADER_WORDS lacks. The first pattern that matches the folded heading decides. */
export const HEADER_KEYWORDS: [Field, RegExp][] = [
  // Headings that share a word with a field but mean a seller, a duration, a plan, a rate or something else.
  ['extra', /\b(from|source|vendor|store|shop|retail(er)?|seller|order (no|number|total))\b/],
  ['extra', /^(where (bought|purchased)|purchase (place|location)|place of purchase)/],
  ['extra', /\b(days|weeks|months|years|yrs|age|last)\b/],
  [
    'extra',
    /\b(ready|until|planned|target|goal|wanted|desired|min|max|open (by|after)|to (open|buy|order))\b/,
  ],
  ['extra', /\bper (oz|ounce|lb|pound|k?g|gram|bowl|\d+g?)\b/],
  ['extra', /\b(room|stem|sale|sold|shipping|tax|running|bowls|smokes|(bowl|smoke) count|for money)\b/],
  ['headedCount', /^(tins )?[\d ]+(g|oz|lb)( (tin|jar|bag|pouche?)s?)?$/],
  ['totalValue', /\btotal\b.*\b(value|worth)\b/],
  ['value', /\b(value|worth)\b/],
  ['totalCost', /\btotal\b.*\b(cost|price|paid)\b/],
  ['cost', /\b(cost|price|paid)\b/],
  ['totalWeight', /\btotal\b.*\bweight\b/],
  ['weight', /\b(weight|size)\b/],
  ['openedAt', /\b(opened|open)\b/],
  ['count', /\b(qty|quantity|count|how many|number of|no of|tins in)\b/],
  ['location', /\b(location|where)\b/],
  ['purchasedAt', PURCHASE_PATTERN],
  ['acquiredAt', PURCHASE_PATTERN],
  ['cellaredAt', /\b(cellared|jarred)\b/],
  ['shape', /\bshape\b|^style$/],
  ['rating', /\b(rating|score)\b/],
  ['pipe', /\bpipe$/],
];
