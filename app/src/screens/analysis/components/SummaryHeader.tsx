import {
  isBlankAssessment,
  mayEditAssessment,
  trainsClient,
  type Bundle,
  type Subject,
} from '@plumbline/core';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Person} from '../../../components/Person';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useStatusTone} from '../../../themes/useStatusTone';
import {assessmentContents, assessmentName} from '../../assessments/assessmentWords';
import {useTrainerName} from '../../clients/useTrainerName';
import {UploadNotice} from '../../media/components/UploadNotice';
import {StatusSteps} from './StatusSteps';

function ReadOnlyNotice({subject: {client, assessment}}: {subject: Subject}): ReactNode {
  const {t} = useTranslation('analysis');
  const {profile} = useMe();
  const author = useTrainerName(assessment.trainerId);
  if (mayEditAssessment(profile, client, assessment)) return null;
  const asOnlooker = assessment.trainerId === profile.id ? 'handedOn' : 'admin';
  const reason = trainsClient(profile, client) ? 'handedOver' : asOnlooker;
  return <Notice tone="neutral" icon={Lock} text={t(`readOnly.${reason}`, {author})} />;
}

export function SummaryHeader({bundle, subject}: {bundle: Bundle; subject: Subject}): ReactNode {
  const {t} = useTranslation('analysis');
  const format = useFormat();
  const {client, assessment} = subject;
  const {status} = assessment;
  const tone = useStatusTone();
  const mayEdit = mayEditAssessment(useMe().profile, client, assessment);
  const stage = status === 'draft' && isBlankAssessment(bundle, assessment.id) ? 'blank' : status;
  const explainsStage = stage === 'draft' ? mayEdit : stage !== 'analysed';
  const facts = [
    assessmentName(assessment, t),
    format.day(assessment.date),
    assessmentContents(subject, t),
  ];
  return (
    <Card>
      <Person name={client.name} detail={facts.join(' · ')} />
      <StatusSteps status={status} />
      {explainsStage && (
        <View className="items-start gap-1.5">
          {status !== 'draft' && <Chip icon={Smartphone} tone={tone} label={t('onThisPhone')} />}
          <Text variant="caption" colour={status === 'failed' ? 'severe' : 'soft'}>
            {t(`stage.${stage}`)}
          </Text>
        </View>
      )}
      <UploadNotice chart={bundle} assessmentId={assessment.id} />
      <ReadOnlyNotice subject={subject} />
    </Card>
  );
}
