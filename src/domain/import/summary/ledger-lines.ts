import { dequal as isDeepEqual } from 'dequal/lite';
import type { Preferences } from '../../preferences';
import { formatNumber } from '../../quantities/format-number';
import { formatMoney } from '../../quantities/money';
import { formatWeight } from '../../quantities/weight';
import type { Money } from '../../records/schemas';
import type { ImportPreview } from '../preview-import';

export interface LedgerLine {
  label: string;
  amount: string;
  /** The sheet's own total, if it has one. */
  sheetAmount: string | null;
  isAgreed: boolean;
}

const UNKNOWN_AMOUNT = 'Unknown';
/** A sheet's total weight is usually rounded. */
const WEIGHT_TOLERANCE = 0.01;

function buildCountLines(
  label: string,
  count: number,
  locale: string,
  sheetCount?: number | null,
): LedgerLine[] {
  const sheetAmount = sheetCount ? formatNumber(sheetCount, locale) : null;
  return count > 0
    ? [{ label, amount: formatNumber(count, locale), sheetAmount, isAgreed: count === sheetCount }]
    : [];
}

function buildMoneyLine(
  label: string,
  amounts: Money[],
  locale: string,
  sheetMoney?: Money | null,
): LedgerLine {
  return {
    label,
    amount: amounts.map((money) => formatMoney(money, locale)).join('\n') || UNKNOWN_AMOUNT,
    sheetAmount: sheetMoney ? formatMoney(sheetMoney, locale) : null,
    isAgreed: amounts.some((money) => isDeepEqual(money, sheetMoney)),
  };
}

function buildWeightLine(
  grams: number,
  { weightSystem, locale }: Preferences,
  sheetGrams?: number | null,
): LedgerLine {
  return {
    label: 'Weight in stock',
    amount: grams > 0 ? formatWeight(grams, weightSystem, locale) : UNKNOWN_AMOUNT,
    sheetAmount: sheetGrams ? formatWeight(sheetGrams, weightSystem, locale) : null,
    isAgreed: Math.abs(grams - (sheetGrams ?? 0)) <= grams * WEIGHT_TOLERANCE,
  };
}

/** The preview's totals as text, each beside the sheet's own. */
export function listLedgerLines(
  { totals, sheetTotals }: ImportPreview,
  preferences: Preferences,
): LedgerLine[] {
  const { locale } = preferences;
  const isCellar = totals.containerCount > 0;
  return [
    buildCountLines('Containers', totals.containerCount, locale, sheetTotals?.containerCount),
    buildCountLines('Pages', totals.pageCount, locale),
    buildCountLines('Pipes', totals.pipeCount, locale),
    isCellar ? buildWeightLine(totals.grams, preferences, sheetTotals?.grams) : [],
    isCellar || totals.cost.length > 0 ? buildMoneyLine('Cost', totals.cost, locale, sheetTotals?.cost) : [],
    totals.value.length > 0 ? buildMoneyLine('Stated value', totals.value, locale, sheetTotals?.value) : [],
    buildCountLines('New custom blends', totals.customBlendCount, locale),
  ].flat();
}
