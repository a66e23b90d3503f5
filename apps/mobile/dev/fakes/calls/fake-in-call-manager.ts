import type {
  AudioDeviceListener,
  InCallManagerLibrary,
} from '../../../src/native/calls/call-audio';

type Headset = 'BLUETOOTH' | 'WIRED_HEADSET';
type AudioDevice = Headset | 'EARPIECE' | 'SPEAKER_PHONE';

/** Imitates react-native-incall-manager, with Android's routing and both systems' side effects. */
export class FakeInCallManager implements InCallManagerLibrary {
  isSessionActive = false;
  isRingtonePlaying = false;
  isRingbackPlaying = false;

  private readonly listeners = new Set<AudioDeviceListener>();
  private defaultDevice: AudioDevice = 'EARPIECE';
  private pinnedDevice: AudioDevice | undefined;
  private headset: Headset | undefined;

  getOutputDevice(): AudioDevice {
    return this.pinnedDevice ?? this.headset ?? this.defaultDevice;
  }

  setHeadset(headset: Headset | undefined): void {
    this.headset = headset;
    this.emitDeviceList();
  }

  addListener(_name: string, listener: AudioDeviceListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  start({ media }: { media: 'audio' | 'video' }): void {
    if (this.isSessionActive) return;
    this.isSessionActive = true;
    this.defaultDevice = media === 'video' ? 'SPEAKER_PHONE' : 'EARPIECE';
    this.pinnedDevice = undefined;
    this.emitDeviceList();
  }

  stop(): void {
    this.isSessionActive = false;
    this.isRingbackPlaying = false;
  }

  setForceSpeakerphoneOn(isOn: boolean | null): void {
    if (isOn === null) this.pinnedDevice = undefined;
    else this.pinnedDevice = isOn ? 'SPEAKER_PHONE' : 'EARPIECE';
    this.emitDeviceList();
  }

  startRingtone(): void {
    // Android ends a running call's audio session.
    this.stop();
    this.isRingtonePlaying = true;
  }

  stopRingtone(): void {
    // iOS deactivates the audio session.
    if (this.isRingtonePlaying) this.isSessionActive = false;
    this.isRingtonePlaying = false;
  }

  startRingback(): void {
    this.isRingbackPlaying = true;
  }

  stopRingback(): void {
    this.isRingbackPlaying = false;
  }

  private emitDeviceList(): void {
    const devices = ['SPEAKER_PHONE', 'EARPIECE', ...(this.headset ? [this.headset] : [])];
    for (const listener of this.listeners) {
      listener({ availableAudioDeviceList: JSON.stringify(devices) });
    }
  }
}
