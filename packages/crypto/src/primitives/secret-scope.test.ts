import { describe, expect, it } from 'vitest';

import { runInSecretScope } from './secret-scope';

describe('runInSecretScope', () => {
  it('zeroes a tracked buffer when the operation returns', () => {
    const secret = Uint8Array.of(1, 2);

    runInSecretScope((track) => track(secret));

    expect([...secret]).toEqual([0, 0]);
  });

  it('zeroes a tracked buffer when the operation throws', () => {
    const secret = Uint8Array.of(1, 2);

    expect(() =>
      runInSecretScope((track) => {
        track(secret);
        throw new Error('injected failure');
      }),
    ).toThrow('injected failure');
    expect([...secret]).toEqual([0, 0]);
  });
});
