import type { DeviceSocket } from './socket-types';

/** Closes the connection of a client that has stopped reading, before its replies fill memory. */
export function limitUnsentBytes({ conn: connection }: DeviceSocket, maxBytes: number): void {
  let unsentBytes = 0;
  connection.on('packetCreate', (packet: { data?: string | Uint8Array }) => {
    unsentBytes += packet.data?.length ?? 0;
    if (unsentBytes > maxBytes) connection.close(true);
  });
  // Engine.IO drains its buffer only after the previous write has reached the kernel.
  connection.on('drain', () => {
    unsentBytes = 0;
  });
}
