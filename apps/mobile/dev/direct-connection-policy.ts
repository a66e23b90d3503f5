import type { ConnectionPolicy } from '../src/platform/connection-policy';

/** The development server has no TURN server, so a relay-only call could never connect. */
export const DIRECT_CONNECTION_POLICY: ConnectionPolicy = { contact: 'all', nonContact: 'all' };
