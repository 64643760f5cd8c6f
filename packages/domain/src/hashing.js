const MODULUS = 2 ** 45 - 55;

/** Returns a 45-bit polynomial hash, for detecting a change. It is not cryptographic. */
export function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) hash = (hash * 131 + text.charCodeAt(index)) % MODULUS;
  return hash;
}
