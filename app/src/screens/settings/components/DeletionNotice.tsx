import {removalDueAt} from '@plumbline/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {showFailure, showToast} from '../../../components/toast';
import {useAccount} from '../../../hooks/account';
import {useMe} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';

/** Says when the user's data goes, and offers to keep it. Draws nothing unless they asked for that. */
export function DeletionNotice(): ReactNode {
  const {t} = useTranslation('settings');
  const format = useFormat();
  const {cancelDeletion} = useAccount();
  const [cancelling, startCancelling] = useTransition();
  const {deletionRequestedAt} = useMe().profile;
  if (!deletionRequestedAt) return null;

  const dueAt = removalDueAt(deletionRequestedAt);
  const cancel = (): Promise<void> =>
    cancelDeletion().then(() => showToast(t('deletion.cancelled')), showFailure);
  return (
    <Card>
      <Rows>
        <Row
          destructive
          icon={CalendarX}
          title={t('deletion.pending', {day: format.day(format.dayOf(dueAt), 'date')})}
          detail={t('deletion.pendingDetail', {time: format.time(dueAt)})}
        />
      </Rows>
      <Button
        variant="tinted"
        label={t('deletion.cancel')}
        busy={cancelling}
        onPress={() => startCancelling(cancel)}
      />
    </Card>
  );
}
