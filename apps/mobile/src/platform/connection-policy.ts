/** `relay` connects through TURN only, so the peer never learns this phone's addresses. */
export type IceTransportPolicy = 'all' | 'relay';

export interface ConnectionPolicy {
  contact: IceTransportPolicy;
  nonContact: IceTransportPolicy;
}

export const RELEASE_CONNECTION_POLICY: ConnectionPolicy = { contact: 'all', nonContact: 'relay' };
