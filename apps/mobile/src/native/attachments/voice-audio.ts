import type { AudioSet, createSound } from 'react-native-nitro-sound';
import { waitForAbort } from '../../platform/abort-signal';
import type { VoiceAudio } from '../../platform/attachments';

const SAMPLE_INTERVAL_SECONDS = 0.1;
const SILENCE_DB = -160;

/** Both platforms default to AAC in MPEG-4. Five minutes take 2.4 MB. */
const RECORDING_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

/** The part of react-native-nitro-sound that the adapter uses. */
export type SoundLibrary = Pick<
  ReturnType<typeof createSound>,
  | `${'start' | 'stop'}${'Recorder' | 'Player'}`
  | `${'add' | 'remove'}${'RecordBack' | 'PlayBack' | 'PlaybackEnd'}Listener`
  | 'seekToPlayer'
  | 'setSubscriptionDuration'
>;

/** `setKeepScreenOn` stops the screen from locking in the middle of a voice note. */
export function createVoiceAudio(
  sound: SoundLibrary,
  setKeepScreenOn: (isOn: boolean) => void,
): VoiceAudio {
  sound.setSubscriptionDuration(SAMPLE_INTERVAL_SECONDS);

  return {
    async recordAudio({ path, signal, onSample }) {
      setKeepScreenOn(true);
      sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) =>
        onSample({ durationMs: currentPosition, levelDb: currentMetering }),
      );
      try {
        // Without a path, the library records into a directory that is backed up.
        await sound.startRecorder(path, RECORDING_SETTINGS, true);
        await waitForAbort(signal);
      } finally {
        setKeepScreenOn(false);
        sound.removeRecordBackListener();
        await sound.stopRecorder();
      }
    },

    async playAudio({ path, signal, startPositionMs, onPosition }) {
      let hasSeeked = false;
      setKeepScreenOn(true);
      // iOS stops reporting for good if no listener exists when playback starts.
      sound.addPlayBackListener(({ currentPosition }) => {
        if (hasSeeked) onPosition(currentPosition);
      });
      const playbackEnd = new Promise((resolve) => sound.addPlaybackEndListener(resolve));
      try {
        await sound.startPlayer(path);
        if (startPositionMs > 0) await sound.seekToPlayer(startPositionMs);
        hasSeeked = true;
        await Promise.race([playbackEnd, waitForAbort(signal)]);
      } finally {
        setKeepScreenOn(false);
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        await sound.stopPlayer();
      }
    },
  };
}
