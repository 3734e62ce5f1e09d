import type {Bundle} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/States';
import {WithClient} from '../../components/WithClient';
import {useVoice} from '../../hooks/useVoice';
import type {ScreenProps} from '../../navigation/routes';
import {HandoutButton} from './components/HandoutButton';
import {ProgramGroups} from './components/ProgramGroups';
import {programTitle} from './exerciseWords';

export function EarlierProgramScreen({route}: ScreenProps<'EarlierProgram'>): ReactNode {
  const voice = useVoice();
  const {clientId, programId} = route.params;

  function render(bundle: Bundle): ReactNode {
    const program = bundle.programs.find(({id}) => id === programId);
    return program ? (
      <Screen
        title={programTitle(program, voice)}
        action={<HandoutButton bundle={bundle} items={program.items} />}>
        <ProgramGroups items={program.items} />
      </Screen>
    ) : (
      <Screen title={voice.t('program:earlier')}>
        <EmptyState icon={Dumbbell} tone="neutral" title={voice.t('program:gone')} />
      </Screen>
    );
  }

  return <WithClient clientId={clientId}>{render}</WithClient>;
}
