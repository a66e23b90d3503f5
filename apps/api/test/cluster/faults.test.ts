import { assert, describe, expect, it } from 'vitest';
import { startRetryingClient, type RetryingClient } from './retrying-client';
import { startTestCluster, type TestCluster } from './test-cluster';

const PAIR_COUNT = 10;
const FAULT_COUNT = 20;
const ENVELOPES_BETWEEN_FAULTS = 200;

/** Starts pairs of clients that send to each other, beginning on different instances. */
async function startLoad({ deployment, first, second }: TestCluster) {
  const directions: { sender: RetryingClient; recipient: RetryingClient }[] = [];
  for (let index = 0; index < PAIR_COUNT; index++) {
    const [leftDevice, rightDevice] = await deployment.seedDevices(2);
    assert(leftDevice && rightDevice);
    const left = startRetryingClient([first.url, second.url], leftDevice, rightDevice);
    const right = startRetryingClient([second.url, first.url], rightDevice, leftDevice);
    directions.push({ sender: left, recipient: right }, { sender: right, recipient: left });
  }
  const countStored = () =>
    directions.reduce((total, { sender }) => total + sender.getStoredCount(), 0);

  return {
    waitForProgress: async () => {
      await expect.poll(countStored).toBeGreaterThan(countStored() + ENVELOPES_BETWEEN_FAULTS);
    },
    /** Stops the load, waits until the queues are empty, and lists the numbers in each direction. */
    finishLoad: async () => {
      await Promise.all(directions.map(({ sender }) => sender.stopSending()));
      await expect.poll(() => deployment.executeSql('select from envelopes')).toEqual([]);
      return {
        stored: directions.map(({ sender }) => [...Array(sender.getStoredCount()).keys()]),
        received: directions.map(({ recipient }) => recipient.receivedNumbers),
      };
    },
  };
}

describe('every stored envelope arrives once and in order', { timeout: 300_000 }, () => {
  it('when the instances are killed 20 times', async () => {
    const cluster = await startTestCluster();
    const { waitForProgress, finishLoad } = await startLoad(cluster);

    // Clients move to the surviving instance, which is the next to be killed.
    let [target, survivor] = [cluster.first, cluster.second];
    for (let index = 0; index < FAULT_COUNT; index++) {
      await waitForProgress();
      await target.stopProcess('SIGKILL');
      [target, survivor] = [survivor, await cluster.replaceInstance(target)];
    }

    const { received, stored } = await finishLoad();
    expect(received).toEqual(stored);
  });

  it('when the PostgreSQL and Redis connections are cut 20 times', async () => {
    const cluster = await startTestCluster();
    const { waitForProgress, finishLoad } = await startLoad(cluster);

    for (let index = 0; index < FAULT_COUNT; index++) {
      await waitForProgress();
      await cluster.killRedis();
      await cluster.deployment.terminateDatabaseConnections();
      await waitForProgress();
      await cluster.startRedis();
    }

    const { received, stored } = await finishLoad();
    expect(received).toEqual(stored);
    // An instance that had crashed would report another exit code.
    expect(await cluster.first.stopProcess('SIGTERM')).toBe(0);
    expect(await cluster.second.stopProcess('SIGTERM')).toBe(0);
  });

  it('when an instance shuts down', async () => {
    const cluster = await startTestCluster();
    const { waitForProgress, finishLoad } = await startLoad(cluster);
    await waitForProgress();

    expect(await cluster.first.stopProcess('SIGTERM')).toBe(0);

    const { received, stored } = await finishLoad();
    expect(received).toEqual(stored);
  });
});
