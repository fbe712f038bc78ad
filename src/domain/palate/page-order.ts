import { compareText } from '../lists';
import type { Page } from '../records/schemas';

/** Highest rating first, then newest first. The id makes the order total. */
export function compareByRating(left: Page, right: Page): number {
  return (
    (right.rating ?? 0) - (left.rating ?? 0) ||
    compareText(right.tastedAt, left.tastedAt) ||
    compareText(left.id, right.id)
  );
}
