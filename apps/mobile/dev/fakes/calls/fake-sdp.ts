import type { TrackKind } from '../../../src/native/calls/webrtc-engine';

export interface FakeSdp {
  connectionId: number;
  /** Stands for the ICE credentials, which change with each restart. */
  iceGeneration: number;
  kinds: TrackKind[];
}

export function formatSdp({ connectionId, iceGeneration, kinds }: FakeSdp): string {
  const lines = [
    'v=0',
    `o=- ${connectionId} ${iceGeneration}`,
    ...kinds.map((kind) => `m=${kind}`),
  ];
  return lines.map((line) => `${line}\r\n`).join('');
}

export function parseSdp(sdp: string): FakeSdp {
  const origin = /^o=- (\d+) (\d+)/m.exec(sdp);
  if (!origin) throw new Error('Failed to parse SessionDescription.');
  return {
    connectionId: Number(origin[1]),
    iceGeneration: Number(origin[2]),
    kinds: [...sdp.matchAll(/^m=(audio|video)/gm)].map((match) => match[1] as TrackKind),
  };
}

export function formatCandidate({ connectionId, iceGeneration }: FakeSdp): string {
  return `candidate:${connectionId} 1 udp 1 192.0.2.1 9 typ host generation ${iceGeneration}`;
}
