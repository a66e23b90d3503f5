import type { AudioOutput, Ringtone } from '../../platform/call-audio';
import type { MediaSessionType } from '../../platform/call-media';

// The library plays a vibration pattern once, so this one lasts a minute: pause, pulse, pause, ...
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: 20 }, () => [1000, 2000]).flat()];
const RINGTONE_UNLIMITED_SECONDS = -1;
const HEADSET_DEVICE_NAMES = ['BLUETOOTH', 'WIRED_HEADSET'];

/** The part of react-native-incall-manager that calls use. */
export interface InCallManagerLibrary {
  start(options: { media: 'audio' | 'video' }): void;
  stop(): void;
  /** `true` pins the loudspeaker, `false` the earpiece, and `null` restores the default route. */
  setForceSpeakerphoneOn(isOn: boolean | null): void;
  startRingtone(sound: string, vibrationPattern: number[], category: string, seconds: number): void;
  stopRingtone(): void;
  startRingback(sound: string): void;
  stopRingback(): void;
}

export type AudioDeviceListener = (event: { availableAudioDeviceList: string }) => void;

export interface CallAudioDependencies {
  inCallManager: InCallManagerLibrary;
  /** React Native's DeviceEventEmitter. Only Android emits this event. */
  deviceEvents: {
    addListener(name: 'onAudioDeviceChanged', listener: AudioDeviceListener): { remove(): void };
  };
  platform: { OS: string };
}

interface AudioSession {
  output: AudioOutput;
  dispose: () => void;
}

export interface CallAudio {
  ringtone: Ringtone;
  /** Ends the previous session, whose methods then do nothing. */
  startAudioSession(type: MediaSessionType): AudioSession;
}

/** The only owner of the iOS audio session and of Android's audio mode while a call rings or runs. */
export function createCallAudio({
  inCallManager,
  deviceEvents,
  platform,
}: CallAudioDependencies): CallAudio {
  // iOS gives an app neither the user's ringtone nor a tone generator.
  const sounds =
    platform.OS === 'ios'
      ? { ringtone: '_BUNDLE_', ringback: '_BUNDLE_' }
      : { ringtone: '_DEFAULT_', ringback: '_DTMF_' };
  let activeSession: AudioSession | undefined;
  let isRingtoneRequested = false;

  function startRingtone(): void {
    isRingtoneRequested = true;
    // The library would end the running call's audio session in order to ring.
    if (activeSession) return;
    inCallManager.startRingtone(
      sounds.ringtone,
      VIBRATION_PATTERN_MS,
      'default',
      RINGTONE_UNLIMITED_SECONDS,
    );
  }

  function stopRingtone(): void {
    isRingtoneRequested = false;
    inCallManager.stopRingtone();
  }

  function createAudioSession(): AudioSession {
    let isSpeakerOn: boolean | undefined;
    let hasHeadset = false;

    function applyRoute(): void {
      if (activeSession !== session || isSpeakerOn === undefined) return;
      // On Android a pinned earpiece takes precedence over a headset; the default route does not.
      inCallManager.setForceSpeakerphoneOn(!isSpeakerOn && hasHeadset ? null : isSpeakerOn);
    }

    const subscription = deviceEvents.addListener('onAudioDeviceChanged', (event) => {
      const hadHeadset = hasHeadset;
      hasHeadset = HEADSET_DEVICE_NAMES.some((name) =>
        event.availableAudioDeviceList.includes(name),
      );
      if (hasHeadset !== hadHeadset) applyRoute();
    });

    const session: AudioSession = {
      output: {
        setSpeakerOn(isOn) {
          isSpeakerOn = isOn;
          applyRoute();
        },
        startRingback() {
          if (activeSession === session) inCallManager.startRingback(sounds.ringback);
        },
        stopRingback() {
          if (activeSession === session) inCallManager.stopRingback();
        },
      },
      dispose() {
        if (activeSession !== session) return;
        activeSession = undefined;
        subscription.remove();
        inCallManager.stop();
        if (isRingtoneRequested) startRingtone();
      },
    };
    return session;
  }

  return {
    ringtone: { startRingtone, stopRingtone },
    startAudioSession(type) {
      // On iOS, stopping the ringtone deactivates the audio session, so it must come first.
      stopRingtone();
      activeSession?.dispose();
      activeSession = createAudioSession();
      inCallManager.start({ media: type === 'video' ? 'video' : 'audio' });
      return activeSession;
    },
  };
}
