/** Rounding removes floating-point error, which would break ties and could exceed 1. */
const ROUNDING_FACTOR = 1e12;

/** From 0 to 1 for non-negative vectors of equal length; 0 if either is all zeros. */
export function computeCosineSimilarity(left: readonly number[], right: readonly number[]): number {
  let dotProduct = 0;
  let leftSquaredNorm = 0;
  let rightSquaredNorm = 0;
  for (let index = 0; index < left.length; index += 1) {
    const leftValue = left[index] ?? 0;
    const rightValue = right[index] ?? 0;
    dotProduct += leftValue * rightValue;
    leftSquaredNorm += leftValue * leftValue;
    rightSquaredNorm += rightValue * rightValue;
  }
  if (dotProduct === 0) return 0;
  const similarity = dotProduct / Math.sqrt(leftSquaredNorm * rightSquaredNorm);
  return Math.round(similarity * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}
