import type { Page } from '../records/schemas';
import { MIN_COUNTED_NOTES_LENGTH, type Tally, type TallyEntry } from './tally';

const HONOR_RULES = [
  { key: 'explorer', name: 'Explorer', unit: 'leaves', volumeThreshold: 5, criterion: 'different leaves' },
  {
    key: 'grandTour',
    name: 'Grand Tour',
    unit: 'houses',
    volumeThreshold: 10,
    criterion: 'different houses',
  },
  {
    key: 'scribe',
    name: 'Scribe',
    unit: 'notes',
    volumeThreshold: 25,
    criterion: `pages with notes of ${MIN_COUNTED_NOTES_LENGTH} characters or more`,
  },
] as const;

const TIERS = {
  volume: { multiplier: 1, period: 'in one volume' },
  lifetime: { multiplier: 3, period: 'across all volumes' },
};

export interface Honor {
  key: (typeof HONOR_RULES)[number]['key'];
  name: string;
  unit: keyof Tally;
  threshold: number;
  /** For example, "5 different leaves in one volume". */
  requirement: string;
  entries: TallyEntry[];
  /** The page that reached `threshold`, which also dates the honor. Null while it is not earned. */
  earningPage: Page | null;
}

export function listHonors(tally: Tally, tier: keyof typeof TIERS): Honor[] {
  const { multiplier, period } = TIERS[tier];
  return HONOR_RULES.map(({ key, name, unit, volumeThreshold, criterion }) => {
    const threshold = volumeThreshold * multiplier;
    const entries = tally[unit];
    const requirement = `${threshold} ${criterion} ${period}`;
    return {
      key,
      name,
      unit,
      threshold,
      requirement,
      entries,
      earningPage: entries[threshold - 1]?.page ?? null,
    };
  });
}
