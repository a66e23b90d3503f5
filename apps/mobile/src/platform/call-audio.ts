export interface Ringtone {
  /** Rings and vibrates as the phone's ringer mode allows. Waits for a running call to end. */
  startRingtone(): void;
  stopRingtone(): void;
}

export interface AudioOutput {
  /**
   * Off selects a connected headset, or else the earpiece. Until this is called, audio plays on a
   * connected headset, or else on the loudspeaker for a video call and the earpiece for a voice call.
   */
  setSpeakerOn(isOn: boolean): void;
  startRingback(): void;
  stopRingback(): void;
}
