import type {
  RtcCodec,
  RtcTrack,
  RtcTransceiver,
  TrackKind,
} from '../../../src/native/calls/webrtc-engine';
import { FakeTrack } from './fake-media-stream';

export class FakeTransceiver implements RtcTransceiver {
  readonly receiver: { track: FakeTrack };
  localTrack: RtcTrack | null = null;
  preferredMimeTypes: string[] = [];

  readonly sender = {
    replaceTrack: (track: RtcTrack | null): Promise<void> => {
      this.localTrack = track;
      if (track) this.onTrackAttached();
      return Promise.resolve();
    },
  };

  constructor(
    readonly kind: TrackKind,
    public direction: string,
    private readonly onTrackAttached: () => void,
  ) {
    this.receiver = { track: new FakeTrack(kind) };
  }

  setCodecPreferences(codecs: RtcCodec[]): void {
    this.preferredMimeTypes = codecs.map(({ mimeType }) => mimeType);
  }

  isSending(): boolean {
    return this.direction === 'sendrecv' && this.localTrack?.enabled === true;
  }
}
