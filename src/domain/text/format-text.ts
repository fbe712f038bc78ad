import { formatNumber } from '../quantities/format-number';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 page", "1,400 pages". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count, 'en')} ${count === 1 ? singular : plural}`;
}

/** "Peterson · English", leaving out the parts that are missing. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
