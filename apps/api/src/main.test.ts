import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestDeployment, type RelayInstance } from '../dev/test-deployment';
import { sendRequest } from '../test/support/http';
import { signUpDevice } from '../test/support/test-device';
import { connectSocket } from '../test/support/test-socket';

async function startInstance(): Promise<RelayInstance> {
  const deployment = await createTestDeployment();
  onTestFinished(deployment.dispose);
  return deployment.startInstance();
}

describe('the production bundle', () => {
  it('has no development routes', async () => {
    const instance = await startInstance();

    expect((await sendRequest(instance, 'GET /dev/last-code')).status).toBe(404);
  });

  it('exits on SIGTERM, closing sockets so that clients reconnect', async () => {
    const instance = await startInstance();
    const { socket } = await connectSocket(instance, await signUpDevice(instance));
    const disconnectReason = new Promise((resolve) => socket.on('disconnect', resolve));

    expect(await instance.stopProcess('SIGTERM')).toBe(0);
    expect(await disconnectReason).toBe('transport close');
  });
});
