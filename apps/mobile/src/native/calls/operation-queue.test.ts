import { expect, it, vi } from 'vitest';
import { createOperationQueue } from './operation-queue';

it('rejects a running operation that never settles when the queue closes', async () => {
  const queue = createOperationQueue();
  const operation = vi.fn(() => new Promise(() => undefined));
  const result = queue.runOperation(operation);
  await vi.waitFor(() => expect(operation).toHaveBeenCalled());

  queue.closeQueue();

  await expect(result).rejects.toThrow('peer connection is closed');
});

it('does not start an operation after the queue has closed', async () => {
  const queue = createOperationQueue();
  const operation = vi.fn(() => Promise.resolve());
  queue.closeQueue();

  await expect(queue.runOperation(operation)).rejects.toThrow('peer connection is closed');
  expect(operation).not.toHaveBeenCalled();
});
