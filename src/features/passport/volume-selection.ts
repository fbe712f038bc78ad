import type { Volume } from '../../domain/journal/volumes';

export interface VolumeSelection {
  /** Newest first. */
  volumes: Volume[];
  selectedVolume: Volume;
  onSelect: (year: number) => void;
}
