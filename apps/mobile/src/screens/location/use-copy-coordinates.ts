import type { Position } from '@alcove/protocol';
import { useAdapters } from '../../store/app-context';
import { useToast } from '../../store/toast-context';
import { formatCoordinates } from './location-text';

export function useCopyCoordinates(position: Position): () => void {
  const { clipboard } = useAdapters();
  const showToast = useToast();
  return () => {
    clipboard.copyText(formatCoordinates(position));
    showToast('Copied');
  };
}
