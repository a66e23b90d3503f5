import { startTestServer } from '@alcove/api/testing';
import { connectCall } from './support/call-flows';
import { test as base, expect } from './support/fixtures';
import { startChat } from './support/flows';
import { installMediaProbes } from './support/media-probes';
import { startTurnServer } from './support/turn-server';

const test = base.extend({
  async server({ windowPool }, provide) {
    const { urls, secret, dispose } = await startTurnServer();
    const server = await startTestServer({ turn: { urls, secret } });
    await provide(server);
    await windowPool.resetWindows();
    await Promise.all([server.dispose(), dispose()]);
  },
});

test("a relay-only call runs through coturn with the relay's credentials", async ({ signUp }) => {
  const [caller, callee] = await Promise.all([signUp('Caller'), signUp('Callee')]);
  await startChat(caller, callee);
  const allProbes = [];
  for (const user of [caller, callee]) {
    await user.runControl('setConnectionPolicy', { contact: 'relay', nonContact: 'relay' });
    const probes = await installMediaProbes(user.page);
    await probes.playTone(400);
    allProbes.push(probes);
  }

  await connectCall(caller, callee);

  for (const probes of allProbes) {
    await expect.poll(() => probes.getReceivedMedia()).toMatchObject({ frequenciesHz: [400] });
    expect(await probes.listCandidateTypes()).toEqual(['relay']);
  }
});
