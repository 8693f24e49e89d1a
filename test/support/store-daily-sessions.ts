import type { Services } from '@/src/services/services';
import type { Session } from '@/src/storage/session-schema';
import { createSwing } from '@/test/fixtures/swings';

import { storeSession } from './store-session';

/** Stores one session per score, named "Session 1" onwards, at local noon on consecutive days from 1 January 2027. */
export async function storeDailySessions(services: Services, scores: number[]): Promise<Session[]> {
  const sessions: Session[] = [];
  for (const [index, score] of scores.entries()) {
    const createdAt = new Date(2027, 0, index + 1, 12).toISOString();
    sessions.push(
      await storeSession(services, [createSwing({ score })], { name: `Session ${index + 1}`, createdAt }),
    );
  }
  return sessions;
}
