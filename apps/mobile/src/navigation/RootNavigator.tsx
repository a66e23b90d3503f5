import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LifecycleState } from '../application/lifecycle-state';
import { LockScreenGate } from '../components/LockScreenGate';
import { CallLayer } from '../screens/calls/CallLayer';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { ProgressScreen } from '../screens/startup/ProgressScreen';
import { StartupFailureScreen } from '../screens/startup/StartupFailureScreen';
import { WipeResultScreen } from '../screens/startup/WipeResultScreen';
import { AccountContext } from '../store/account-context';
import { useLifecycle } from '../store/app-context';
import { AuthContext } from '../store/auth-context';
import { useOwnProfile } from '../store/use-own-profile';
import { BrandLayout } from './BrandLayout';
import { MainNavigator } from './MainNavigator';
import { SignUpNavigator } from './SignUpNavigator';

/** Selects the screens for the lifecycle state. No account screen outlives the `signedIn` state. */
export function RootNavigator(): ReactElement {
  const state = useStore(useLifecycle().store);
  if (state.status === 'signedIn') {
    return (
      <AccountContext value={state}>
        <AccountScreens />
      </AccountContext>
    );
  }
  return (
    <BrandLayout>
      <StartupScreens state={state} />
    </BrandLayout>
  );
}

function AccountScreens(): ReactElement {
  const profile = useOwnProfile();
  if (profile) {
    return (
      <CallLayer>
        <LockScreenGate>
          <MainNavigator />
        </LockScreenGate>
      </CallLayer>
    );
  }
  return (
    <BrandLayout>
      {profile === null ? <ProfileSetupScreen /> : <ProgressScreen label="Opening" />}
    </BrandLayout>
  );
}

function StartupScreens({
  state,
}: {
  state: Exclude<LifecycleState, { status: 'signedIn' }>;
}): ReactElement {
  switch (state.status) {
    case 'starting':
      return <ProgressScreen label="Opening" />;
    case 'locked':
    case 'unavailable':
    case 'unreadable':
    case 'needsAppUpdate':
      return <StartupFailureScreen status={state.status} />;
    case 'signedOut':
      return (
        <AuthContext value={state.auth}>
          <SignUpNavigator />
        </AuthContext>
      );
    case 'wiping':
      return <ProgressScreen label="Erasing" />;
    case 'wiped':
      return (
        <WipeResultScreen reason={state.reason} remainingLocations={state.remainingLocations} />
      );
  }
}
