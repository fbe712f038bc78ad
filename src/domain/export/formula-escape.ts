/**
 * Text that a spreadsheet would run as a formula, which an export prefixes with an apostrophe. Text that already
 * looks escaped matches too, so that removing one apostrophe always restores the original.
 */
export const FORMULA_PATTERN = /^'*(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
