import {randomBytes, randomUUID, subtle} from 'node:crypto';
import {DAY_MS, Refusal, toInstant, type TokenPair} from '@plumbline/core';
import {and, eq, gt, inArray, isNull, lt, ne} from 'drizzle-orm';
import {memoize} from 'es-toolkit';
import {SignJWT, errors, jwtVerify} from 'jose';
import {LRUCache} from 'lru-cache';
import type {Queryable} from '../db/database';
import type {Services} from '../services';
import {digestOf} from './secrets';
import {profiles, rateLimits, refreshTokens, sessions} from './tables';

const ACCESS_TOKEN_MS = 15 * 60_000;
/** A sign-in ends once it has gone unused for this long. */
const IDLE_SESSION_MS = 180 * DAY_MS;
const RETIRED_TOKEN_MS = 30 * DAY_MS;

const signingKey = memoize((secret: string) =>
  subtle.importKey('raw', Buffer.from(secret), {name: 'HMAC', hash: 'SHA-256'}, false, [
    'sign',
    'verify',
  ]),
);

async function issueTokens(
  {clock, auth}: Services,
  db: Queryable,
  sessionId: string,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db.insert(refreshTokens).values({hash: digestOf(refreshToken), sessionId});
  const accessToken = await new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: 'HS256'})
    .setJti(randomUUID())
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_MS))
    .sign(await signingKey(auth.tokenSecret));
  return {accessToken, refreshToken};
}

interface AccessClaims {
  sid: string;
  exp: number;
}

// Checking the signature anew would be an eighth of each poll's work. Expiry and standing are never cached.
const verifiedBy = memoize((_secret: string) => new LRUCache<string, AccessClaims>({max: 20_000}));

async function verifyClaims({clock, auth}: Services, accessToken: string): Promise<AccessClaims> {
  try {
    const options = {algorithms: ['HS256'], currentDate: new Date(clock.now())};
    const {payload} = await jwtVerify<AccessClaims>(
      accessToken,
      await signingKey(auth.tokenSecret),
      options,
    );
    verifiedBy(auth.tokenSecret).set(accessToken, payload);
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Refusal('unauthenticated') : error;
  }
}

export async function sessionIdOf(services: Services, accessToken: string): Promise<string> {
  const {sid, exp} =
    verifiedBy(services.auth.tokenSecret).get(accessToken) ??
    (await verifyClaims(services, accessToken));
  if (exp * 1000 <= services.clock.now()) throw new Refusal('unauthenticated');
  return sid;
}

export async function startSession(
  services: Services,
  db: Queryable,
  profileId: string,
): Promise<TokenPair> {
  const id = randomUUID();
  await db
    .insert(sessions)
    .values({id, profileId, expiresAt: toInstant(services.clock.now() + IDLE_SESSION_MS)});
  return issueTokens(services, db, id);
}

function holdsToken(db: Queryable, hash: string): ReturnType<typeof inArray> {
  return inArray(
    sessions.id,
    db
      .select({id: refreshTokens.sessionId})
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hash)),
  );
}

/**
 * A refresh token is retired only when a newer one is presented, so a phone that never received
 * an answer can ask again. A retired token means that two parties hold the session, and ends it.
 */
export async function refreshSession(services: Services, refreshToken: string): Promise<TokenPair> {
  const hash = digestOf(refreshToken);
  const now = services.clock.now();
  const tokens = await services.db.transaction(async tx => {
    const [session] = await tx
      .select({id: sessions.id, active: profiles.active})
      .from(sessions)
      .innerJoin(profiles, eq(profiles.id, sessions.profileId))
      .where(and(holdsToken(tx, hash), gt(sessions.expiresAt, toInstant(now))))
      .for('update', {of: sessions});
    if (!session) return null;
    if (!session.active) throw new Refusal('deactivated');

    const [token] = await tx.select().from(refreshTokens).where(eq(refreshTokens.hash, hash));
    if (!token || token.retiredAt) {
      await tx.delete(sessions).where(eq(sessions.id, session.id));
      return null;
    }
    // Only the first time: a late repeat would retire the successor that the phone now holds.
    if (!token.used) {
      await tx.update(refreshTokens).set({used: true}).where(eq(refreshTokens.hash, hash));
      await tx
        .update(refreshTokens)
        .set({retiredAt: toInstant(now)})
        .where(
          and(
            eq(refreshTokens.sessionId, session.id),
            ne(refreshTokens.hash, hash),
            isNull(refreshTokens.retiredAt),
          ),
        );
    }
    await tx
      .update(sessions)
      .set({expiresAt: toInstant(now + IDLE_SESSION_MS)})
      .where(eq(sessions.id, session.id));
    return issueTokens(services, tx, session.id);
  });
  // Thrown after the commit, so that a revocation is not rolled back.
  if (!tokens) throw new Refusal('unauthenticated');
  return tokens;
}

export async function endSession({db}: Services, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(holdsToken(db, digestOf(refreshToken)));
}

export async function sweepSessions({db, clock}: Services): Promise<void> {
  const now = clock.now();
  await db.delete(sessions).where(lt(sessions.expiresAt, toInstant(now)));
  await db
    .delete(refreshTokens)
    .where(lt(refreshTokens.retiredAt, toInstant(now - RETIRED_TOKEN_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now));
}
