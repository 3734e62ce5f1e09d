import {newInviteSchema, type Invite} from '@plumbline/core';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {refusalOf} from '../../../api/failure';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Dialog} from '../../../components/Dialog';
import {Row, Rows} from '../../../components/Row';
import {Segmented} from '../../../components/Segmented';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {showFailure, showProblem, showToast} from '../../../components/toast';
import {useCreateInvite, useInvites, useRevokeInvite} from '../../../hooks/invites';
import {useFacility} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {describeFailure} from '../../../lib/describeFailure';
import {useDevice} from '../../../native/device';

function useInviteWords(): {
  terms: (invite: Invite) => string;
  share: (invite: Invite) => Promise<void>;
} {
  const {t} = useTranslation('admin');
  const format = useFormat();
  const {shareText} = useDevice();
  const facility = useFacility().name;
  const factsOf = ({code, role, expiresAt}: Invite): Record<string, string> => ({
    code,
    facility,
    role: t(`common:roles.${role}`),
    day: format.day(format.dayOf(expiresAt)),
  });
  return {
    terms: invite => t('invite.terms', factsOf(invite)),
    share: invite => shareText(t('invite.letter', factsOf(invite))).catch(showFailure),
  };
}

export function InviteDialog({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation('admin');
  const {terms, share} = useInviteWords();
  const [role, setRole] = useState<Invite['role']>('trainer');
  const {data: invite, error, isPending, mutate} = useCreateInvite();
  return (
    <Dialog
      title={t('invite.title')}
      message={t(invite ? 'invite.howToUse' : `invite.roles.${role}`)}
      cancelLabel={invite && t('common:done')}
      onClose={onClose}
      action={
        invite
          ? {label: t('common:share'), icon: Share, onPress: () => share(invite)}
          : {label: t('invite.create'), busy: isPending, onPress: () => mutate(role)}
      }>
      {invite ? (
        <View className="items-center gap-1 rounded-control bg-tint p-4">
          <Text selectable variant="figure" colour="accent" style={{letterSpacing: 4}}>
            {invite.code}
          </Text>
          <Text variant="caption">{terms(invite)}</Text>
        </View>
      ) : (
        <Segmented
          label={t('invite.role')}
          value={role}
          onChange={setRole}
          options={newInviteSchema.shape.role.options.map(value => ({
            value,
            label: t(`common:roles.${value}`),
          }))}
        />
      )}
      {error && <Notice tone="severe" text={describeFailure(error)} />}
    </Dialog>
  );
}

export function OpenInvitesCard(): ReactNode {
  const {t} = useTranslation('admin');
  const confirm = useConfirm();
  const revoke = useRevokeInvite();
  const {terms, share} = useInviteWords();
  const {data: invites = []} = useInvites();
  if (invites.length === 0) return null;

  async function askThenRevoke({code}: Invite): Promise<void> {
    const question = {
      title: t('revoke.title', {code}),
      message: t('revoke.message'),
      action: t('revoke.action'),
    };
    if (!(await confirm({...question, destructive: true}))) return;
    try {
      await revoke(code);
      showToast(t('revoke.done'));
    } catch (error) {
      if (refusalOf(error)?.error === 'not_found') showProblem(t('revoke.tooLate'));
      else showFailure(error);
    }
  }

  return (
    <Card title={t('invite.open')}>
      <Rows>
        {invites.map(invite => (
          <Row
            key={invite.code}
            icon={Ticket}
            title={invite.code}
            detail={terms(invite)}
            controls={
              <>
                <IconButton
                  variant="link"
                  icon={Share}
                  label={t('invite.share', invite)}
                  onPress={() => share(invite)}
                />
                <IconButton
                  variant="bare"
                  icon={X}
                  label={t('revoke.label', invite)}
                  onPress={() => askThenRevoke(invite)}
                />
              </>
            }
          />
        ))}
      </Rows>
    </Card>
  );
}
