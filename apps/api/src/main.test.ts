import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestDeployment, type RelayInstance } from '../dev/test-deployment';
import { sendRequest } from '../test/support/http';
import { startUpload } from '../test/support/start-upload';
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

  it('finishes an upload in progress before it exits', async () => {
    const instance = await startInstance();
    const device = await signUpDevice(instance);
    const { socket } = await connectSocket(instance, device);
    const { upload, status } = startUpload(instance, device, {
      'content-length': 2,
      expect: '100-continue',
    });
    await once(upload, 'continue');

    const exitCode = instance.stopProcess('SIGTERM');
    await expect.poll(() => socket.connected).toBe(false);
    upload.end('x');

    expect(await status).toBe(204);
    expect(await exitCode).toBe(0);
  });
});
