import { createBlobClient } from '../api/blob-client';
import {
  createAttachmentService,
  type AttachmentService,
} from '../features/attachments/attachment-service';
import { createAudioSession, type AudioSession } from '../features/attachments/audio-session';
import { createAvatarService, type AvatarService } from '../features/attachments/avatar-service';
import { createBlobStore, type BlobStore } from '../features/attachments/blob-store';
import {
  createTransferService,
  type TransferService,
} from '../features/attachments/transfer-service';
import { createVoicePlayer, type VoicePlayer } from '../features/attachments/voice-player';
import { createVoiceRecorder, type VoiceRecorder } from '../features/attachments/voice-recorder';
import type { CallService } from '../features/calls/call-service';
import type { MessagingService } from '../features/messaging/messaging-service';
import type { ProfileService } from '../features/profile/profile-service';
import type { AccountContext, CoreServices } from './core-services';

/** Files, photos, voice notes and avatars. */
export interface AttachmentServices {
  attachments: AttachmentService;
  audioSession: AudioSession;
  avatars: AvatarService;
  blobStore: BlobStore;
  transfers: TransferService;
  voicePlayer: VoicePlayer;
  voiceRecorder: VoiceRecorder;
}

interface Dependencies extends AccountContext, CoreServices {
  calls: CallService;
  messaging: MessagingService;
  profile: ProfileService;
}

export function createAttachmentServices(dependencies: Dependencies): AttachmentServices {
  const audioSession = createAudioSession(dependencies);
  const blobStore = createBlobStore(dependencies);
  const context = { ...dependencies, audioSession, blobStore };
  const attachments = createAttachmentService(context);
  return {
    attachments,
    audioSession,
    avatars: createAvatarService(context),
    blobStore,
    transfers: createTransferService({ ...context, blobClient: createBlobClient(context) }),
    voicePlayer: createVoicePlayer(context),
    voiceRecorder: createVoiceRecorder({ ...context, attachments }),
  };
}
