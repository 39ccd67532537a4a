import { useEffect } from 'react';
import { onWake } from '@/lib/api/connection';
import { loadSession } from '@/lib/api/session';
import { queryClient } from './queryClient';

export function useAppStart(): void {
  useEffect(() => {
    void loadSession();
    return onWake(() => void queryClient.invalidateQueries());
  }, []);
}
