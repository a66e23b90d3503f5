import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import { isStorageFailure } from '../../database/database-error';
import { CopyDiagnosticsButton } from '../settings/CopyDiagnosticsButton';
import { EraseButton } from './EraseButton';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StepScreen
      overline="Unexpected problem"
      title="Something went wrong."
      description="Alcove couldn’t show this screen. Nothing has been erased."
      footer={
        <>
          {/* A damaged database can make Settings, and so sign-out, unreachable. */}
          {isStorageFailure(error) && <EraseButton />}
          <CopyDiagnosticsButton />
          <Button label="Try again" onPress={resetErrorBoundary} />
        </>
      }
    />
  );
}
