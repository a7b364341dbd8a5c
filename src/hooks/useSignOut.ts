import { useCallback } from 'react';
import { useRuntime } from '@/config/runtime';
import { forgetEverything } from '@/services/session.service';
import { goToTop } from '@/utils/navigation';

export function useSignOut(): () => Promise<void> {
  const { push } = useRuntime();
  return useCallback(() => {
    goToTop('/');
    return forgetEverything(push);
  }, [push]);
}
