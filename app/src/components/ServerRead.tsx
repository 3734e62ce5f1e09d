import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isNetworkFailure} from '../api/failure';
import {useFormat} from '../hooks/useFormat';
import {Button} from './Button';
import {ErrorState, Notice, Skeleton} from './States';

/** Draws an answer from the server. If it could not be renewed, the last one shows with its date. */
export function ServerRead<T>({
  query: {data, error, dataUpdatedAt, refetch},
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={4} />;
  return (
    <>
      {error && (
        <Notice
          tone="mild"
          icon={CloudOff}
          text={t(isNetworkFailure(error) ? 'stats:asOf.offline' : 'stats:asOf.failed', {
            day: format.day(format.dayOf(dataUpdatedAt)),
            time: format.time(dataUpdatedAt),
          })}>
          <Button variant="link" label={t('retry')} onPress={refetch} />
        </Notice>
      )}
      {children(data)}
    </>
  );
}
