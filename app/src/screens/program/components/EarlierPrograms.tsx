import type {Program} from '@plumbline/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {PagedRows} from '../../../components/PagedRows';
import {Row} from '../../../components/Row';
import {useVoice} from '../../../hooks/useVoice';
import {useNavigate} from '../../../navigation/useNavigate';
import {programSizeWords, programTitle} from '../exerciseWords';

export function EarlierPrograms({programs}: {programs: Program[]}): ReactNode {
  const voice = useVoice();
  const navigation = useNavigate();
  if (programs.length === 0) return null;
  return (
    <Card title={voice.t('program:earlier')}>
      <PagedRows
        items={programs}
        pageSize={5}
        renderRow={program => (
          <Row
            key={program.id}
            icon={ClipboardList}
            title={programTitle(program, voice)}
            detail={programSizeWords(program.items, voice.t)}
            onPress={() =>
              navigation.navigate('EarlierProgram', {
                clientId: program.clientId,
                programId: program.id,
              })
            }
          />
        )}
      />
    </Card>
  );
}
