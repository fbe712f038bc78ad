const CHECKSUM_KEY = ',"_checksum":';
const FNV_PRIME = 0x01000193;

/** FNV-1a over the first `length` code units. Encoding them as bytes first would cost more than the hash. */
function computeChecksum(text: string, length: number): number {
  let checksum = 0;
  for (let index = 0; index < length; index += 1)
    checksum = Math.imul(checksum ^ text.charCodeAt(index), FNV_PRIME);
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
  delete document._checksum;
  return { document, isUnchanged };
}
