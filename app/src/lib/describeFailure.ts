import {t} from 'i18next';
import {ApiFailure, isNetworkFailure, refusalOf} from '../api/failure';
import {StorageFailure} from '../sync/jsonStore';

/** Says what went wrong in the user's language, whatever was thrown. */
export function describeFailure(error: unknown): string {
  const refusal = refusalOf(error);
  if (refusal) return t(`refusals.${refusal.error}`);
  if (error instanceof StorageFailure) return t('failures.storage');
  if (isNetworkFailure(error)) return t('failures.network');
  return t(error instanceof ApiFailure ? 'refusals.server_error' : 'failures.unexpected');
}
