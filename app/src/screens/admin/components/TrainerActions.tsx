import {isStayingOn, type StaffMember} from '@plumbline/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Row, Rows} from '../../../components/Row';
import {showFailure, showToast} from '../../../components/toast';
import {useMe} from '../../../hooks/me';
import {useStaffCommands} from '../../../hooks/trainers';
import {useNavigate} from '../../../navigation/useNavigate';
import {HandOverSheet} from './HandOverSheet';

export function TrainerActions({trainer}: {trainer: StaffMember}): ReactNode {
  const {t} = useTranslation('admin');
  const navigation = useNavigate();
  const confirm = useConfirm();
  const {send} = useStaffCommands();
  const [sheet, setSheet] = useState<'hand-over' | 'deactivate'>();
  const {id, active, displayName: name, clientCount: count} = trainer;
  const isColleague = id !== useMe().profile.id;

  type Command = Parameters<typeof send>[1];
  const question = (action: Command['action']): Record<'title' | 'message' | 'action', string> => ({
    title: t(`${action}.title`, {name, count}),
    message: t(`${action}.message`, {name}),
    action: t(`${action}.action`),
  });
  const run = (command: Command): Promise<void> =>
    send(id, command).then(() => showToast(t(`${command.action}.done`)));

  async function askThenRun(command: Command): Promise<void> {
    if (await confirm({...question(command.action), destructive: true}))
      await run(command).catch(showFailure);
  }

  const sheetProps = {fromId: id, onClose: () => setSheet(undefined)};
  const deactivation = {action: 'deactivate', handOverTo: null} as const;

  return (
    <Card>
      <Rows>
        <Row
          icon={Users}
          title={t('seeClients')}
          onPress={() => navigation.navigate('FacilityClients', {trainerId: id})}
        />
        {count > 0 && (
          <Row
            icon={ArrowRightLeft}
            title={t('hand-over.row')}
            onPress={() => setSheet('hand-over')}
          />
        )}
        {isColleague && isStayingOn(trainer) && (
          <Row
            icon={ShieldCheck}
            title={t('make-admin.action')}
            onPress={() => askThenRun({action: 'make-admin'})}
          />
        )}
        {isColleague && active && (
          <Row
            destructive
            icon={UserX}
            title={t('deactivate.action')}
            onPress={() => (count > 0 ? setSheet('deactivate') : askThenRun(deactivation))}
          />
        )}
        {!active && (
          <Row
            icon={UserCheck}
            title={t('reactivate.action')}
            onPress={() => run({action: 'reactivate'}).catch(showFailure)}
          />
        )}
      </Rows>
      {sheet === 'hand-over' && (
        <HandOverSheet
          {...question(sheet)}
          {...sheetProps}
          onHandOver={trainerId => run({action: sheet, trainerId})}
        />
      )}
      {sheet === 'deactivate' && (
        <HandOverSheet
          destructive
          {...question(sheet)}
          {...sheetProps}
          onHandOver={handOverTo => run({...deactivation, handOverTo})}
          onSkip={() => run(deactivation)}
        />
      )}
    </Card>
  );
}
