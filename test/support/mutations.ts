import fc from 'fast-check';

/** Generates copies of `bytes` in which a few bytes, anywhere, are overwritten. */
export function mutateBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const mutation = fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255));
  return fc.array(mutation, { minLength: 1, maxLength: 6 }).map((mutations) => {
    const mutatedBytes = new Uint8Array(bytes);
    for (const [offset, value] of mutations) mutatedBytes[offset] = value;
    return mutatedBytes;
  });
}
