import { createFakePhoto } from '../../dev/fakes/attachments/fake-photo-encoder';
import type { TestClient } from '../harness/test-client';
import { pickFile } from './files';

/** Chooses a photo with `pixels` and a position, and resolves the URI that others should get. */
export async function setAvatar(client: TestClient, pixels: Uint8Array): Promise<string> {
  const { avatars } = client.services;
  const photo = { name: 'me.jpg', mime: 'image/jpeg', contents: createFakePhoto(pixels, 'GPS') };
  await avatars.setOwnAvatar(await avatars.prepareAvatar(await pickFile(client, photo, 'photos')));
  return `data:image/jpeg;base64,${createFakePhoto(pixels).toString('base64')}`;
}

export async function readAvatarUri(client: TestClient, owner: TestClient) {
  const { store, loadImage } = client.services.avatars;
  const blobId = store.getState().blobIdsByAccountId[owner.accountId];
  if (!blobId) return undefined;
  await loadImage(blobId);
  return store.getState().imageUrisByBlobId[blobId];
}
