import { describe, expect, test } from '@jest/globals';

import type { Contract } from './contract';

export function describeContract<Subject>(
  title: string,
  contract: Contract<Subject>,
  createSubject: () => Subject | Promise<Subject>,
): void {
  describe(`${title} contract`, () => {
    for (const { name, run, expected } of contract) {
      test(name, async () => expect(await run(await createSubject())).toEqual(expected));
    }
  });
}
