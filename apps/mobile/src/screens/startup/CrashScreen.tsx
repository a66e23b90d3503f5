import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import { CopyDiagnosticsButton } from '../settings/CopyDiagnosticsButton';
import { EraseButton } from './EraseButton';

/** Offers erasure too, because a damaged database can make Settings, and so sign-out, unreachable. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StepScreen
      overline="Unexpected problem"
      title="Something went wrong."
      description="Alcove couldn’t show this screen. Nothing has been erased."
      footer={
        <>
          <EraseButton />
          <CopyDiagnosticsButton />
          <Button label="Try again" onPress={resetErrorBoundary} />
        </>
      }
    />
  );
}
