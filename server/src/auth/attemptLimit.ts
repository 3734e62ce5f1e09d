import {Refusal} from '@plumbline/core';
import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../db/database';
import {digestOf} from './secrets';
import {rateLimits} from './tables';

export const LIMIT_WINDOW_SECONDS = 15 * 60;

export interface AttemptLimit {
  /** Counts one attempt, and refuses it past the limit. */
  count: (key: string) => Promise<void>;
  /** Counts only the attempts that are refused, so a room full of people behind one address is fine. */
  countFailures: <T>(key: string, attempt: () => Promise<T>) => Promise<T>;
}

/** So many attempts in 15 minutes, counted in PostgreSQL so that all processes share the limit. */
export function attemptLimit(db: Database, name: string, attempts: number): AttemptLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: attempts,
    duration: LIMIT_WINDOW_SECONDS,
  });

  const count = async (key: string): Promise<void> => {
    try {
      await limiter.consume(digestOf(key));
    } catch (error) {
      throw error instanceof RateLimiterRes ? new Refusal('too_many_attempts') : error;
    }
  };

  return {
    count,
    // Counted first and handed back afterwards: counting only at the end would let parallel guesses through.
    countFailures: async (key, attempt) => {
      await count(key);
      let refused = false;
      try {
        return await attempt();
      } catch (error) {
        refused = error instanceof Refusal;
        throw error;
      } finally {
        if (!refused) await limiter.reward(digestOf(key));
      }
    },
  };
}
