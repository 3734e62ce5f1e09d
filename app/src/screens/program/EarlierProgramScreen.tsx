import type {Bundle} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/States';
import {WithClient} from '../../components/WithClient';
import {useVoice} from '../../hooks/useVoice';
import type {ScreenProps} from '../../navigation/routes';
import {HandoutButton} from './components/HandoutButton';
import {ProgramGroups} from './components/ProgramGroups';
import {programSizeWords, programTitle} from './exerciseWords';

function EarlierProgram({bundle, programId}: {bundle: Bundle; programId: string}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const program = bundle.programs.find(({id}) => id === programId);
  return (
    <Screen
      title={t('program:earlierTitle')}
      action={program && <HandoutButton bundle={bundle} items={program.items} />}>
      {program ? (
        <>
          <Card>
            <Rows>
              <Row
                title={programTitle(program, voice)}
                detail={programSizeWords(program.items, t)}
              />
            </Rows>
          </Card>
          <ProgramGroups items={program.items} />
        </>
      ) : (
        <EmptyState icon={Dumbbell} tone="neutral" title={t('program:gone')} />
      )}
    </Screen>
  );
}

export function EarlierProgramScreen({route}: ScreenProps<'EarlierProgram'>): ReactNode {
  const {clientId, programId} = route.params;
  return (
    <WithClient clientId={clientId}>
      {bundle => <EarlierProgram bundle={bundle} programId={programId} />}
    </WithClient>
  );
}
