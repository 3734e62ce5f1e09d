import {Refusal, type PasswordChange} from '@plumbline/core';
import {and, eq, ne} from 'drizzle-orm';
import {attemptLimit} from '../auth/attemptLimit';
import type {Caller} from '../auth/guard';
import {hashPassword, passwordMatches} from '../auth/passwords';
import {accounts, sessions} from '../auth/tables';
import type {Services} from '../services';

/** Refuses unless this is the caller's password. Limited, as whoever finds an unlocked phone could guess here. */
export function confirmPassword(
  {db, auth}: Services,
  {authId}: Caller,
  password: string,
): Promise<void> {
  return attemptLimit(db, 'own-password', 10).countFailures(authId, async () => {
    const [account] = await db.select().from(accounts).where(eq(accounts.id, authId));
    if (!(await passwordMatches(account?.passwordHash, password, auth)))
      throw new Refusal('wrong_password', {password: 'wrong_password'});
  });
}

/** Also voids any reset code, and ends every sign-in but this one. */
export async function changePassword(
  services: Services,
  caller: Caller,
  {password, newPassword}: PasswordChange,
): Promise<void> {
  await confirmPassword(services, caller, password);
  const passwordHash = await hashPassword(newPassword, services.auth);
  await services.db.transaction(async tx => {
    await tx
      .update(accounts)
      .set({passwordHash, resetCodeHash: null, resetExpiresAt: null})
      .where(eq(accounts.id, caller.authId));
    await tx
      .delete(sessions)
      .where(and(eq(sessions.profileId, caller.id), ne(sessions.id, caller.sessionId)));
  });
}
