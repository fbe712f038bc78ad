import { describe, expect, it } from 'vitest';
import { formatBlendName, getDisplayHouse } from './blend-name';

describe.each([
  { house: 'Peterson', name: 'Nightcap', displayHouse: 'Peterson', fullName: 'Peterson Nightcap' },
  { house: 'Three Nuns', name: 'Three Nuns', displayHouse: '', fullName: 'Three Nuns' },
  { house: '', name: 'Jar Ends', displayHouse: '', fullName: 'Jar Ends' },
])('house $house and name $name', ({ house, name, displayHouse, fullName }) => {
  it(`have the display house "${displayHouse}"`, () => {
    expect(getDisplayHouse({ house, name })).toBe(displayHouse);
  });

  it(`are formatted as "${fullName}"`, () => {
    expect(formatBlendName({ house, name })).toBe(fullName);
  });
});
