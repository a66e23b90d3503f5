import type { Lifecycle } from '../../src/application/lifecycle';
import type { LifecycleState } from '../../src/application/lifecycle-state';
import { voiceProfiles } from '../../src/database/schema/voice-profiles';
import type { DevServerClient } from './dev-server-client';

/** Set-up for end-to-end tests of other screens. It calls the services that the screens call. */
export interface AccountControls {
  signUp: (phoneE164: string, displayName: string) => Promise<void>;
  /** Resolves the contact's account id. */
  addContact: (phoneE164: string, localName: string) => Promise<string>;
  /** Stores the profile of no real voice. Learning one takes half a minute of speech. */
  addVoiceProfile: (accountId: string) => Promise<void>;
}

function waitForState<Status extends LifecycleState['status']>(
  { store }: Lifecycle,
  status: Status,
): Promise<Extract<LifecycleState, { status: Status }>> {
  return new Promise((resolve) => {
    function checkState(state: LifecycleState): void {
      if (state.status !== status) return;
      unsubscribe();
      resolve(state as Extract<LifecycleState, { status: Status }>);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

export function createAccountControls(
  lifecycle: Lifecycle,
  devServer: DevServerClient,
): AccountControls {
  return {
    async signUp(phoneE164, displayName) {
      const { auth } = await waitForState(lifecycle, 'signedOut');
      await auth.requestCode(phoneE164);
      const { status } = await auth.verifyCode(phoneE164, await devServer.fetchCode(phoneE164));
      if (status !== 'signedIn') throw new Error(`sign-up of ${phoneE164} ended with ${status}`);
      const { services } = await waitForState(lifecycle, 'signedIn');
      await services.profile.saveProfile({ displayName });
    },

    async addContact(phoneE164, localName) {
      const { services } = await waitForState(lifecycle, 'signedIn');
      const result = await services.contacts.addContactByNumber(phoneE164, localName);
      if (result.status !== 'added') {
        throw new Error(`adding the contact ${phoneE164} ended with ${result.status}`);
      }
      return result.accountId;
    },

    async addVoiceProfile(accountId) {
      const { services } = await waitForState(lifecycle, 'signedIn');
      const profile = { accountId, modelId: 'test', embedding: new Uint8Array(1) };
      await services.database.runTransaction((transaction) =>
        transaction.insert(voiceProfiles).values(profile),
      );
    },
  };
}
