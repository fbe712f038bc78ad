import type { Volume } from '../journal/volumes';

interface PassportVolumes {
  /** Newest first. */
  volumes: Volume[];
  currentVolume: Volume;
}

/** Adds an empty volume for `currentYear` if `volumes` has none: a volume starts on 1 January, pages or not. */
export function includeCurrentVolume(volumes: Volume[], currentYear: number): PassportVolumes {
  const existingVolume = volumes.find(({ year }) => year === currentYear);
  if (existingVolume) return { volumes, currentVolume: existingVolume };
  const currentVolume = { year: currentYear, label: 'New volume', pages: [] };
  return {
    volumes: [currentVolume, ...volumes].sort((left, right) => right.year - left.year),
    currentVolume,
  };
}
