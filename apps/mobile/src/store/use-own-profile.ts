import { useMemo } from 'react';
import type { Profile } from '../features/profile/profile-service';
import { useServices } from './account-context';
import { useLiveQuery } from './use-live-query';

/** `undefined` while loading, and `null` before Profile setup is finished. */
export function useOwnProfile(): Profile | null | undefined {
  const { profile } = useServices();
  return useLiveQuery(useMemo(() => profile.watchProfile(), [profile]));
}
