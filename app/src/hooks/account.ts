import type {DeletionRequest, FacilityPatch, PasswordChange} from '@plumbline/core';
import * as api from '../api/account/accountApi';
import {useSession} from '../session/contexts';

interface AccountCommands {
  changeProfile: (profile: {displayName: string}) => Promise<unknown>;
  changePassword: (change: PasswordChange) => Promise<unknown>;
  changeFacility: (patch: FacilityPatch) => Promise<unknown>;
  requestDeletion: (request: DeletionRequest) => Promise<unknown>;
  cancelDeletion: () => Promise<unknown>;
}

/** These need the network, and reject without it. */
export function useAccount(): AccountCommands {
  const {http, engine} = useSession();
  return {
    changeProfile: profile => api.changeProfile(http, profile).then(engine.refreshMe),
    changePassword: change => api.changePassword(http, change),
    changeFacility: patch => api.changeFacility(http, patch).then(engine.refreshMe),
    requestDeletion: request => api.requestDeletion(http, request).then(engine.refreshMe),
    cancelDeletion: () => api.cancelDeletion(http).then(engine.refreshMe),
  };
}
