import { SCORING_VERSION, type AnalysisResult } from '@/src/analysis/analyze-samples';
import type { Corrections, Swing } from '@/src/analysis/types';
import type { FileStorage } from '@/src/services/file-storage';
import type { KeyValueStorage } from '@/src/services/key-value-storage';
import { hasErrorCode } from '@/src/services/service-error';

import { decodeJson, encodeJson } from './json-codec';
import { encodeMetricFile } from './metric-codec';
import { createSerialQueue } from './serial-queue';
import {
  correctionsSchema,
  recoverableFieldsSchema,
  sessionSchema,
  UNSCORED_VERSION,
  type RecoverableFields,
  type Session,
} from './session-schema';
import { CorruptDataError, NewerFormatError, SessionNotFoundError } from './storage-errors';
import {
  getMetricPath,
  getSessionDirectory,
  getSessionKey,
  getSwingsKey,
  parseKeysOfKind,
} from './storage-layout';
import { swingsSchema } from './swing-schema';

/**
 * Reads and writes session records. Writes run one at a time, and each re-reads the record, so that a
 * re-grade cannot undo a concurrent rename or delete. The steps of each write are crash-consistent.
 */
export class SessionRepository {
  private readonly enqueueWrite = createSerialQueue();

  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly fileStorage: FileStorage,
  ) {}

  async readSession(sessionId: string): Promise<Session> {
    const key = getSessionKey('session', sessionId);
    const text = await this.keyValueStorage.getItem(key);
    if (text === null) throw new SessionNotFoundError(`No record exists for sessionId=${sessionId}`);
    return decodeJson(key, text, sessionSchema);
  }

  /** Reads the valid fields of a record that may be invalid or missing. Throws only `NewerFormatError`. */
  async readRecoverableFields(sessionId: string): Promise<RecoverableFields> {
    const key = getSessionKey('session', sessionId);
    try {
      return decodeJson(key, await this.keyValueStorage.getItem(key), recoverableFieldsSchema);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      return {};
    }
  }

  async readSwings({ id, revision }: Pick<Session, 'id' | 'revision'>): Promise<Swing[]> {
    const key = getSwingsKey(id, revision);
    return decodeJson(key, await this.keyValueStorage.getItem(key), swingsSchema);
  }

  /** Missing or invalid corrections are rebuilt from the results of the last grading. */
  async readCorrections(sessionId: string): Promise<Corrections> {
    const key = getSessionKey('corrections', sessionId);
    try {
      return decodeJson(key, await this.keyValueStorage.getItem(key), correctionsSchema);
    } catch (error) {
      if (error instanceof CorruptDataError) return this.rebuildCorrections(sessionId);
      throw error;
    }
  }

  private async rebuildCorrections(id: string): Promise<Corrections> {
    const { revision = 0, slowMotionFactor = 1 } = await this.readRecoverableFields(id);
    const swings = await this.readSwings({ id, revision }).catch((error: unknown) => {
      if (error instanceof CorruptDataError) return [];
      throw error;
    });
    return {
      // `slowMotionFactor` is also 1 when the player has selected none. Null enables slow-motion detection.
      slowMotionFactor: slowMotionFactor === 1 ? null : slowMotionFactor,
      exclusions: swings
        .filter(({ excluded }) => excluded)
        .map(({ peakMs }) => ({ peakMs, slowMotionFactor })),
    };
  }

  insertSession(session: Session): Promise<Session> {
    return this.enqueueWrite(() => this.writeRecord(session));
  }

  updateSession(sessionId: string, changes: Partial<Pick<Session, 'name' | 'status'>>): Promise<Session> {
    return this.enqueueWrite(async () =>
      this.writeRecord({ ...(await this.readSession(sessionId)), ...changes }),
    );
  }

  /**
   * Writes a new revision beside the current one. Writing the record is the commit point. Pass `newCorrections`
   * when the result was computed from corrections other than the stored ones.
   */
  saveAnalysis(
    sessionId: string,
    { swings, metrics, summary }: AnalysisResult,
    newCorrections?: Corrections,
  ): Promise<Session> {
    return this.enqueueWrite(async () => {
      const previousSession = await this.readSession(sessionId);
      const revision = previousSession.revision + 1;
      await this.keyValueStorage.setItem(getSwingsKey(sessionId, revision), encodeJson(swings));
      await this.fileStorage.writeBytes(getMetricPath(sessionId, revision), encodeMetricFile(metrics));
      const session: Session = {
        ...previousSession,
        ...summary,
        frameCount: metrics.torsoLen.length,
        excludedSwingCount: swings.length - summary.swingCount,
        status: 'ready',
        scoringVersion: SCORING_VERSION,
        revision,
      };
      if (newCorrections) await this.commitWithCorrections(previousSession, session, newCorrections);
      else await this.writeRecord(session);
      // The result is committed, so this failure must not reject. The next launch deletes an unused revision.
      await this.deleteRevision(sessionId, previousSession.revision).catch(() => {});
      return session;
    });
  }

  /** The swings key is written first and removed last, so the key list alone identifies an unused revision. */
  async deleteRevision(sessionId: string, revision: number): Promise<void> {
    await this.fileStorage.deletePath(getMetricPath(sessionId, revision));
    await this.keyValueStorage.removeItem(getSwingsKey(sessionId, revision));
  }

  /** Idempotent. The marker is written first and removed last, so the next launch can finish the deletion. */
  deleteSession(sessionId: string): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.writeDeletionMarker(sessionId);
      await this.fileStorage.deletePath(getSessionDirectory(sessionId));
      await this.keyValueStorage.removeItem(getSessionKey('session', sessionId));
      await this.keyValueStorage.removeItem(getSessionKey('corrections', sessionId));
      for (const swingsKey of parseKeysOfKind(await this.keyValueStorage.getAllKeys(), 'swings')) {
        if (swingsKey.sessionId === sessionId) await this.keyValueStorage.removeItem(swingsKey.key);
      }
      await this.keyValueStorage.removeItem(getSessionKey('deletion', sessionId));
    });
  }

  /**
   * The record has `UNSCORED_VERSION` while it may disagree with the corrections, so that the next launch
   * re-grades the session after a crash or a failed rollback.
   */
  private async commitWithCorrections(
    previousSession: Session,
    session: Session,
    corrections: Corrections,
  ): Promise<void> {
    const key = getSessionKey('corrections', session.id);
    const previousCorrections = await this.readCorrections(session.id);
    await this.writeRecord({ ...previousSession, scoringVersion: UNSCORED_VERSION });
    try {
      await this.keyValueStorage.setItem(key, encodeJson(corrections));
      await this.writeRecord(session);
    } catch (error) {
      await this.keyValueStorage.setItem(key, encodeJson(previousCorrections));
      await this.writeRecord(previousSession);
      throw error;
    }
  }

  private async writeDeletionMarker(sessionId: string): Promise<void> {
    const key = getSessionKey('deletion', sessionId);
    try {
      await this.keyValueStorage.setItem(key, encodeJson(true));
    } catch (error) {
      if (!hasErrorCode(error, 'storage-full')) throw error;
      // Deleting is how a player frees space, so it must succeed on a full device.
      await this.fileStorage.deletePath(getSessionDirectory(sessionId));
      await this.keyValueStorage.setItem(key, encodeJson(true));
    }
  }

  private async writeRecord(session: Session): Promise<Session> {
    await this.keyValueStorage.setItem(getSessionKey('session', session.id), encodeJson(session));
    return session;
  }
}
