import {delay} from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/Confirm';
import {Row} from '../../../components/Row';
import {showFailure} from '../../../components/toast';
import {useGate, useSession} from '../../../session/contexts';

const LAST_TRY_MS = 5000;

/** Tries to send what is waiting, and asks before throwing away what is left. */
export function SignOutRow(): ReactNode {
  const {t} = useTranslation('sync');
  const gate = useGate();
  const confirm = useConfirm();
  const {engine, media, sendAll} = useSession();
  const [sending, setSending] = useState(false);
  const unsent = (): number => engine.status().outbox.length + media.unsentCount();

  async function signOut(): Promise<void> {
    if (sending) return;
    setSending(true);
    if (unsent() > 0) await Promise.race([sendAll(), delay(LAST_TRY_MS)]);
    setSending(false);
    const count = unsent();
    const question =
      count > 0
        ? {
            title: t('signOut.unsentTitle'),
            message: t('signOut.unsent', {count}),
            action: t('signOut.anyway'),
            destructive: true,
          }
        : {title: t('signOut.question'), message: t('signOut.clean'), action: t('signOut.action')};
    if (await confirm(question)) await gate.signOut().catch(showFailure);
  }

  return (
    <Row
      destructive
      icon={LogOut}
      title={t('signOut.action')}
      detail={sending && t('signOut.sending')}
      onPress={signOut}
    />
  );
}
