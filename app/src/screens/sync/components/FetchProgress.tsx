import {MAX_BUNDLES_PER_REQUEST} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useSyncStatus} from '../../../hooks/sync';

/** Shown only for a fetch of several batches, such as the first on a new phone. */
export function FetchProgress(): ReactNode {
  const {t} = useTranslation('sync');
  const progress = useSyncStatus(({progress}) =>
    progress && progress.total > MAX_BUNDLES_PER_REQUEST ? progress : null,
  );
  if (!progress) return null;
  const label = t('fetchingClients', {...progress});
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <ProgressBar share={progress.done / progress.total} label={label} />
    </Card>
  );
}
