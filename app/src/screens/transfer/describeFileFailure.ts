import {IMPORT_LIMITS} from '@plumbline/core';
import {t} from 'i18next';
import {refusalOf} from '../../api/failure';
import {describeFailure} from '../../lib/describeFailure';

/** Why a file cannot be imported, and how to mend it. */
export function describeFileFailure(error: unknown): string {
  const refusal = refusalOf(error);
  if (refusal?.error === 'too_large') return t('transfer:file.too_large', IMPORT_LIMITS);
  if (refusal?.error === 'unsupported_file') return t('transfer:file.unsupported');
  const {file, line} = refusal?.fields ?? {};
  return file ? t(`transfer:file.${file}`, {line}) : describeFailure(error);
}
