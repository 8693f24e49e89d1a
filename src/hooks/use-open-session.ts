import { router } from 'expo-router';

import type { Session } from '@/src/storage/session-schema';

import { useAnalysisStore } from './use-stores';

/** Returns a function that opens a ready session, and resumes the analysis of any other. */
export function useOpenSession(): (session: Session) => void {
  const retryAnalysis = useAnalysisStore((state) => state.retryAnalysis);
  return (session) => {
    if (session.status === 'ready') router.navigate(`/session/${session.id}`);
    else if (retryAnalysis(session)) router.push('/analysis');
  };
}
