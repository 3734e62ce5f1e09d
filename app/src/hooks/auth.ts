import {useTranslation} from 'react-i18next';
import {mailResetCode, resetPassword, signIn, signUp} from '../api/auth/authApi';
import {createFacility, redeemInvite} from '../api/facilities/facilitiesApi';
import {useGate, useSession} from '../session/contexts';

type Command<Call extends (...args: never[]) => unknown> = (
  input: Parameters<Call>[1],
) => Promise<unknown>;

interface AuthCommands {
  signIn: Command<typeof signIn>;
  signUp: Command<typeof signUp>;
  mailResetCode: Command<typeof mailResetCode>;
  resetPassword: Command<typeof resetPassword>;
}

export function useAuth(): AuthCommands {
  const {anonymous, enter} = useGate();
  const {i18n} = useTranslation();
  return {
    signIn: credentials => signIn(anonymous, credentials).then(enter),
    signUp: account => signUp(anonymous, account).then(enter),
    mailResetCode: email => mailResetCode(anonymous, email, i18n.language),
    resetPassword: reset => resetPassword(anonymous, reset).then(enter),
  };
}

export function useFacilityEntry(): {
  create: Command<typeof createFacility>;
  join: Command<typeof redeemInvite>;
} {
  const {http, engine} = useSession();
  // Also after a failure: a request whose answer was lost may have let the user in.
  return {
    create: details => createFacility(http, details).finally(engine.refreshMe),
    join: code => redeemInvite(http, code).finally(engine.refreshMe),
  };
}
