import fc from 'fast-check';
import '../../support/seed-property-tests';

export interface Interruption {
  acknowledgementCount: number;
  delayMs: number;
}

/** Seeded random moments, each `delayMs` after a workload has acknowledged `acknowledgementCount` steps. */
export function sampleInterruptions(count: number): Interruption[] {
  const interruption = fc.record({
    acknowledgementCount: fc.integer({ min: 1, max: 6 }),
    delayMs: fc.nat(30),
  });
  return fc.sample(
    fc.uniqueArray(fc.noBias(interruption), { minLength: count, maxLength: count, selector: JSON.stringify }),
    1,
  )[0];
}
