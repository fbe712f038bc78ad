import { getYear, type CalendarDate } from '../dates/calendar-date';

export interface AgeRule {
  minAge: number;
  /** Anyone born on or after this date never qualifies. */
  bornBefore?: CalendarDate;
  /** The date on which the rule takes effect. */
  from?: CalendarDate;
}

const DEFAULT_RULE: AgeRule = { minAge: 21 };

/** The first entry that lists the region and is in effect applies. From public summaries; not legal advice. */
const RULES: [regions: string, rule: AgeRule][] = [
  ['US CA ET HN ID KW KZ LK MN SG UG', { minAge: 21 }],
  ['MV', { minAge: 21, bornBefore: '2007-01-01' }],
  ['IE', { minAge: 21, from: '2028-02-01' }],
  ['JP LV TH TW', { minAge: 20 }],
  ['KR', { minAge: 19 }],
  ['GB', { minAge: 18, bornBefore: '2009-01-01' }],
  ['AU CN IN', { minAge: 18 }],
  ['AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU MT NL PL PT RO SE SI SK', { minAge: 18 }],
];

export function getAgeRule(region: string | null, today: CalendarDate): AgeRule {
  const entry = RULES.find(
    ([regions, { from = today }]) => regions.split(' ').includes(region ?? '') && from <= today,
  );
  return entry?.[1] ?? DEFAULT_RULE;
}

/** "aged 21 or older", or "aged 18 or older and born before 2009". */
export function describeAgeRule({ minAge, bornBefore }: AgeRule): string {
  return `aged ${minAge} or older` + (bornBefore ? ` and born before ${getYear(bornBefore)}` : '');
}

/** Whole years. Comparing `MM-DD` as text puts a 29 February birthday on 1 March in other years. */
function getAge(birthDate: CalendarDate, today: CalendarDate): number {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return getYear(today) - getYear(birthDate) - (hasHadBirthday ? 0 : 1);
}

export function isOfLegalAge(birthDate: CalendarDate, region: string | null, today: CalendarDate): boolean {
  const { minAge, bornBefore } = getAgeRule(region, today);
  return getAge(birthDate, today) >= minAge && (bornBefore === undefined || birthDate < bornBefore);
}
