import type { ReactElement } from 'react';
import { Spinner } from '../../components/Progress';
import { StepScreen } from '../../components/StepScreen';

export function LoadingStep(): ReactElement {
  return (
    <StepScreen hasBackButton overline="Verify in person" title="One moment.">
      <Spinner />
    </StepScreen>
  );
}
