import type { RtcTrack, TrackKind } from '../../../src/native/calls/webrtc-engine';

let nextId = 0;

export class FakeTrack implements RtcTrack {
  readonly id = `track-${nextId++}`;
  enabled = true;

  constructor(readonly kind: TrackKind) {}
}

export class FakeMediaStream {
  isReleased = false;
  private readonly id = `stream-${nextId++}`;
  private readonly tracks: RtcTrack[] = [];

  getTracks(): RtcTrack[] {
    return this.tracks;
  }

  addTrack(track: RtcTrack): void {
    this.tracks.push(track);
  }

  toURL(): string {
    return this.id;
  }

  release(): void {
    this.isReleased = true;
  }
}
