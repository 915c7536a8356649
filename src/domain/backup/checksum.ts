const MODULUS = 65_521;
const HIGH_WORD_FACTOR = 65_536;
// Within a block of this length, both sums stay exact without a reduction.
const BLOCK_LENGTH = 65_536;

export const INITIAL_CHECKSUM = 1;

/** Continues an Adler-32 checksum. Each character of `bytes` is one byte. */
export const updateChecksum = (checksum: number, bytes: string): number => {
  let lowSum = checksum % HIGH_WORD_FACTOR;
  let highSum = Math.floor(checksum / HIGH_WORD_FACTOR);
  for (let offset = 0; offset < bytes.length; offset += BLOCK_LENGTH) {
    const endIndex = Math.min(offset + BLOCK_LENGTH, bytes.length);
    for (let index = offset; index < endIndex; index++) {
      lowSum += bytes.charCodeAt(index);
      highSum += lowSum;
    }
    lowSum %= MODULUS;
    highSum %= MODULUS;
  }
  return highSum * HIGH_WORD_FACTOR + lowSum;
};
