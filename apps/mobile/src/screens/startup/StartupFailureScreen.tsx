import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import type { StartupFailure } from '../../keys/load-device-keys';
import { useLifecycle } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { CopyDiagnosticsButton } from '../settings/CopyDiagnosticsButton';
import { EraseButton } from './EraseButton';

type FailureStatus = StartupFailure['status'];

const EXPLANATIONS: Record<
  FailureStatus,
  { overline: string; title: string; description: string }
> = {
  locked: {
    overline: 'Phone locked',
    title: 'Unlock your phone.',
    description:
      'Your keys stay locked after a restart until you unlock this phone. Nothing is lost.',
  },
  unavailable: {
    overline: 'Setup stopped',
    title: 'Your keys couldn’t be set up.',
    description:
      'Alcove couldn’t use this phone’s keystore or storage, so nothing was sent. Check that there is free space, then try again.',
  },
  unreadable: {
    overline: 'Keys unavailable',
    title: 'Your keys can’t be read.',
    description:
      'This can happen after a system update, or when a backup is restored. Nothing has been erased. Restart your phone and try again. If that doesn’t help, you can start over with new keys.',
  },
  needsAppUpdate: {
    overline: 'Update needed',
    title: 'Update Alcove to continue.',
    description:
      'A newer version of Alcove saved the keys and messages on this phone. They are untouched. Update Alcove from your app store to open them. Don’t uninstall it: that erases them.',
  },
};

export function StartupFailureScreen({ status }: { status: FailureStatus }): ReactElement {
  const lifecycle = useLifecycle();
  const [retryStartup, isRetrying] = useAsyncAction(lifecycle.startApp);
  return (
    <StepScreen
      {...EXPLANATIONS[status]}
      footer={
        <>
          {status === 'unreadable' && <EraseButton />}
          {status === 'needsAppUpdate' ? (
            <CopyDiagnosticsButton />
          ) : (
            <Button label="Try again" isLoading={isRetrying} onPress={retryStartup} />
          )}
        </>
      }
    />
  );
}
