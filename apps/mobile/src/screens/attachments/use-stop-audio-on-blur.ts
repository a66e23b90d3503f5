import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../store/account-context';

/** Nothing records or plays once its controls are out of view. A recording is kept as a draft. */
export function useStopAudioOnBlur(): void {
  const { audioSession } = useServices();
  useFocusEffect(useCallback(() => () => void audioSession.stopOperation(), [audioSession]));
}
