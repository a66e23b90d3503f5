import { describe, expect, it } from 'vitest';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createDiagnostics } from './diagnostics';

describe('createDiagnostics', () => {
  it("records an error's name, code and cause without any message", () => {
    const diagnostics = createDiagnostics(new FakeClock(0));
    const cause = Object.assign(new RangeError('secret path'), { code: 'ENOSPC' });

    diagnostics.recordError('files.write', new Error('secret text', { cause }));

    expect(diagnostics.store.getState().entries).toEqual([
      { time: 0, level: 'error', text: 'files.write: Error, caused by RangeError (ENOSPC)' },
    ]);
  });

  it('keeps only the latest 500 entries', () => {
    const diagnostics = createDiagnostics(new FakeClock());
    for (let index = 0; index < 600; index++) diagnostics.recordEvent(`event ${index}`);
    expect(diagnostics.store.getState().entries[0]?.text).toBe('event 100');
  });
});
