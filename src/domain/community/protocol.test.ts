import { describe, expect, it } from 'vitest';
import { createCommunityWheel } from './protocol';

describe('createCommunityWheel', () => {
  it('keeps only the known notes that are scored', () => {
    const wheel = createCommunityWheel('id', 'cat-0001', {
      'smoky.tar': 2,
      'woody.oak': 0,
      'smoky.diesel': 3,
    });
    expect(wheel).toEqual({
      id: 'id',
      blendId: 'cat-0001',
      flavors: [{ noteId: 'smoky.tar', intensity: 2 }],
    });
  });

  it('returns null when no known note is scored', () => {
    expect(createCommunityWheel('id', 'cat-0001', { 'woody.oak': 0, 'smoky.diesel': 3 })).toBeNull();
  });
});
