/** The decoded length of padded `base64`, in constant time. base64-js would scan the whole text. */
export function getDecodedByteCount(base64: string): number {
  const { length } = base64;
  const byteCount = (length / 4) * 3;
  if (base64[length - 1] !== '=') return byteCount;
  return base64[length - 2] === '=' ? byteCount - 2 : byteCount - 1;
}
