import { randomBytes } from 'node:crypto';
import { createFakePhoto } from '../../../dev/fakes/attachments/fake-photo-encoder';
import { blobs } from '../../../src/database/schema/blobs';
import { readAvatarUri, setAvatar } from '../../attachments/avatars';
import {
  createDocument,
  createVideo,
  openFile,
  prepareFile,
  sendFile,
  waitForBlob,
} from '../../attachments/files';
import { sendVoiceNote, startPlayback, startRecording } from '../../attachments/voice-notes';
import { waitUntil } from '../../harness';
import type { ScenarioContext } from '../scenario';

export async function runScenario({ sender, recipient, addSecret }: ScenarioContext) {
  /** Only the start is registered, so that a partly written copy is found too. */
  function createSecretBytes(name: string) {
    const bytes = randomBytes(70_000);
    addSecret(name, bytes.subarray(0, 48));
    return bytes;
  }

  function createSecretDocument(name: string) {
    addSecret(`the name ${name}`, name);
    return { ...createDocument(0, name), contents: createSecretBytes(`the contents of ${name}`) };
  }

  const encryptionPause = sender.adapters.faults.pauseOperation(/^fs\.appendFile/);
  // The calls of a killed process never settle.
  void prepareFile(sender, createSecretDocument('killed-in-encryption.pdf'));
  await encryptionPause;
  await sender.launchApp();

  const position = '+48.8584+002.2945/';
  addSecret("a video's position", position);
  const video = {
    name: 'site.mov',
    mime: 'video/quicktime',
    contents: createVideo(`©xyz${position}`),
  };
  const erasurePause = sender.adapters.faults.pauseOperation(/^fs\.write /);
  void prepareFile(sender, video);
  await erasurePause;
  await sender.launchApp();

  for (const client of [sender, recipient]) {
    const pause = client.adapters.faults.pauseOperation(/^transfer\./);
    const draft = await sendFile(sender, recipient, createSecretDocument('killed-in-transfer.pdf'));
    await pause;
    await client.launchApp();
    await openFile(recipient, draft);
  }

  await startRecording(sender, recipient, createSecretBytes('an interrupted recording'));
  await sender.launchApp();
  const voiceNote = await sendVoiceNote(sender, recipient, createSecretBytes('a voice note'));
  await startPlayback(recipient, (await waitForBlob(recipient, voiceNote)).id);
  await recipient.launchApp();

  const contents = createFakePhoto(createSecretBytes('a photo'));
  const photo = { name: 'photo.jpg', mime: 'image/jpeg', contents };
  await openFile(recipient, await sendFile(sender, recipient, photo, 'photos'));
  await openFile(recipient, await sendFile(sender, recipient, createSecretDocument('terms.pdf')));

  const avatarUri = await setAvatar(sender, createSecretBytes('an avatar'));
  await waitUntil(async () => (await readAvatarUri(recipient, sender)) === avatarUri);

  const rows = await sender.services.database.runQuery((reader) => reader.select().from(blobs));
  for (const { file } of rows) {
    addSecret('a file key', file.fileKey);
    addSecret('a file hash', Buffer.from(file.sha256, 'hex'));
  }
}
