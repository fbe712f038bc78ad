const CHECKSUM_KEY = ',"_checksum":';
const FNV_PRIME = 0x01000193;

/** An FNV hash of the first `length` code units, two at a time. Encoding them as bytes first would cost more than the hash. */
function computeChecksum(text: string, length: number): number {
  let checksum = 0;
  for (let index = length; index > 0; index -= 2) {
    checksum = Math.imul(
      checksum ^ text.charCodeAt(index - 1) ^ (text.charCodeAt(Math.max(index - 2, 0)) << 16),
      FNV_PRIME,
    );
  }
  return checksum;
}

/** The JSON of `document`, whose last property is the checksum of the text before it. */
export function stringifyWithChecksum(document: object): string {
  const json = JSON.stringify(document);
  return `${json.slice(0, -1)}${CHECKSUM_KEY}${computeChecksum(json, json.length - 1)}}`;
}

/** Throws unless `json` is an object. `isUnchanged` is true when it is exactly what `stringifyWithChecksum` wrote. */
export function parseWithChecksum<T>(json: string): { document: T; isUnchanged: boolean } {
  const document = JSON.parse(json) as T & { _checksum?: number };
  const isUnchanged = document._checksum === computeChecksum(json, json.lastIndexOf(CHECKSUM_KEY));
  // Not `delete`, which would make every later access to the object slower.
  document._checksum = undefined;
  return { document, isUnchanged };
}
