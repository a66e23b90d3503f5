import type { CallMedia } from '../../platform/call-media';
import { type CallAudioDependencies, createCallAudio } from './call-audio';
import { createCallMedia } from './call-media';
import { openPhoneEngine, type PhoneEngineDependencies } from './phone-engine';

export function createPhoneCallMedia(
  dependencies: CallAudioDependencies & PhoneEngineDependencies,
): CallMedia {
  return createCallMedia({
    callAudio: createCallAudio(dependencies),
    openEngine: () => openPhoneEngine(dependencies),
  });
}
