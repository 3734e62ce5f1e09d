import {randomUUID} from 'node:crypto';
import {Refusal, toInstant, type TokenPair} from '@plumbline/core';
import {and, eq, gt} from 'drizzle-orm';
import type {Queryable} from '../db/database';
import type {Services} from '../services';
import {hashPassword, passwordMatches} from './passwords';
import {digestOf, randomCode} from './secrets';
import {startSession} from './sessions';
import {accounts, profiles, sessions} from './tables';

export const RESET_CODE_MINUTES = 30;
const RESET_CODE_LENGTH = 8;

interface Credentials {
  email: string;
  password: string;
}

async function activeProfileId(db: Queryable, authId: string): Promise<string> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.authId, authId));
  if (!profile?.active) throw new Refusal('deactivated');
  return profile.id;
}

export async function signUp(
  services: Services,
  {email, password, displayName}: Credentials & {displayName: string},
): Promise<TokenPair> {
  const passwordHash = await hashPassword(password, services.auth);
  return services.db.transaction(async tx => {
    const [account] = await tx
      .insert(accounts)
      .values({id: randomUUID(), email, passwordHash})
      .onConflictDoNothing()
      .returning();
    if (!account) throw new Refusal('email_taken', {email: 'email_taken'});
    const id = randomUUID();
    await tx.insert(profiles).values({id, authId: account.id, displayName});
    return startSession(services, tx, id);
  });
}

export async function signIn(
  services: Services,
  {email, password}: Credentials,
): Promise<TokenPair> {
  const {db, auth} = services;
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  if (!(await passwordMatches(account?.passwordHash, password, auth)) || !account)
    throw new Refusal('wrong_credentials');
  return db.transaction(async tx => {
    // Held and checked again, or a sign-in under way would outlive the reset meant to end it.
    const [unchanged] = await tx
      .select({id: accounts.id})
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .for('share');
    if (!unchanged) throw new Refusal('wrong_credentials');
    return startSession(services, tx, await activeProfileId(tx, account.id));
  });
}

// Salted with the server's secret: eight characters could be searched out of a stolen backup.
const resetHashOf = ({auth}: Services, code: string): string =>
  digestOf(`${auth.tokenSecret}:${code}`);

/** Null when the email has no account. */
export async function issueResetCode(services: Services, email: string): Promise<string | null> {
  const code = randomCode(RESET_CODE_LENGTH);
  const {rowCount} = await services.db
    .update(accounts)
    .set({
      resetCodeHash: resetHashOf(services, code),
      resetExpiresAt: toInstant(services.clock.now() + RESET_CODE_MINUTES * 60_000),
    })
    .where(eq(accounts.email, email));
  return rowCount ? code : null;
}

/** Sets the password, ends every other sign-in, and starts a new one. */
export async function resetPassword(
  services: Services,
  {email, password, code}: Credentials & {code: string},
): Promise<TokenPair> {
  const passwordHash = await hashPassword(password, services.auth);
  return services.db.transaction(async tx => {
    const [account] = await tx
      .update(accounts)
      .set({passwordHash, resetCodeHash: null, resetExpiresAt: null})
      .where(
        and(
          eq(accounts.email, email),
          eq(accounts.resetCodeHash, resetHashOf(services, code)),
          gt(accounts.resetExpiresAt, toInstant(services.clock.now())),
        ),
      )
      .returning();
    if (!account) throw new Refusal('wrong_code', {code: 'wrong_code'});
    const profileId = await activeProfileId(tx, account.id);
    await tx.delete(sessions).where(eq(sessions.profileId, profileId));
    return startSession(services, tx, profileId);
  });
}
