import type {Bundle} from '@plumbline/core';
import UserX from 'lucide-react-native/icons/user-x';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiFailure} from '../api/failure';
import {useBundle} from '../hooks/clients';
import {useSession} from '../session/contexts';
import {Screen} from './Screen';
import {EmptyState, ErrorState, Skeleton} from './States';

/** Draws a client's screen once their records are at hand. Another trainer's client is fetched, and kept while it is open. */
export function WithClient({
  clientId,
  children,
}: {
  clientId: string;
  children: (bundle: Bundle) => ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const {engine} = useSession();
  const {data: bundle, error, isPending, refetch} = useBundle(clientId);
  const [asked, setAsked] = useState(false);
  const needsPin = !isPending && bundle?.client.trainerId !== engine.me().profile.id;

  useEffect(() => {
    if (!needsPin) return;
    const unpin = engine.pin(clientId);
    if (!asked) void engine.sync().then(() => setAsked(true));
    return unpin;
  }, [engine, clientId, needsPin, asked]);

  if (bundle && !bundle.client.deletedAt) return children(bundle);

  function absence(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!bundle && (!asked || engine.peekBundle(clientId))) return <Skeleton rows={4} />;
    const {online, trouble} = engine.status();
    if (!bundle && (!online || trouble)) {
      return (
        <ErrorState
          error={new ApiFailure(online ? 'answered' : 'unreachable')}
          onRetry={() => setAsked(false)}
        />
      );
    }
    return (
      <EmptyState
        icon={UserX}
        tone="neutral"
        title={t('clientGone.title')}
        message={t('clientGone.message')}
      />
    );
  }

  return <Screen title={t('client')}>{absence()}</Screen>;
}
