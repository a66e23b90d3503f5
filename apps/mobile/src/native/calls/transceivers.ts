import type {
  RtcConnection,
  RtcTrack,
  RtcTransceiver,
  TrackKind,
  WebRtcEngine,
} from './webrtc-engine';

export const TRACK_KINDS: readonly TrackKind[] = ['audio', 'video'];

// Frame encryption leaves a codec's header in the clear, so it must know the codec. RTX is the
// retransmission of VP8 packets.
const PERMITTED_MIME_TYPES = new Set(['audio/opus', 'video/vp8', 'video/rtx']);

export function getTransceiver<Transceiver extends RtcTransceiver>(
  connection: { getTransceivers(): Transceiver[] },
  kind: TrackKind,
): Transceiver {
  const transceiver = connection
    .getTransceivers()
    .find(({ receiver }) => receiver.track?.kind === kind);
  if (!transceiver) throw new Error(`connection has no ${kind} transceiver`);
  return transceiver;
}

export function getRemoteTrack(connection: RtcConnection, kind: TrackKind): RtcTrack {
  const { track } = getTransceiver(connection, kind).receiver;
  if (!track) throw new Error(`connection has no remote ${kind} track`);
  return track;
}

export function hasOneTransceiverPerKind(connection: RtcConnection): boolean {
  const kinds = connection.getTransceivers().map(({ receiver }) => receiver.track?.kind);
  return kinds.length === TRACK_KINDS.length && TRACK_KINDS.every((kind) => kinds.includes(kind));
}

/** Negotiates both directions before any track exists, so the camera needs no renegotiation. */
export function configureTransceivers(connection: RtcConnection, engine: WebRtcEngine): void {
  for (const kind of TRACK_KINDS) {
    const transceiver = getTransceiver(connection, kind);
    transceiver.direction = 'sendrecv';
    transceiver.setCodecPreferences(
      engine
        .listCodecs(kind)
        .filter(({ mimeType }) => PERMITTED_MIME_TYPES.has(mimeType.toLowerCase())),
    );
  }
}

export function setRemoteTracksEnabled(connection: RtcConnection, isEnabled: boolean): void {
  for (const kind of TRACK_KINDS) getRemoteTrack(connection, kind).enabled = isEnabled;
}
