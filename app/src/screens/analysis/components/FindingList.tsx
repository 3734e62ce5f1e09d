import type {ReviewedFinding} from '@plumbline/core';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PagedRows} from '../../../components/PagedRows';
import {Text} from '../../../components/Text';
import {useNavigate} from '../../../navigation/useNavigate';
import {FindingRow, type FindingPlace} from './FindingRow';

const PAGE_SIZE = 10;

interface Props extends FindingPlace {
  title: string;
  findings: ReviewedFinding[];
  /** Without this, an empty list draws nothing. */
  whenEmpty?: string;
  /** The assessment that a finding of the trainer's own would join. */
  addTo?: string;
}

export function FindingList({title, findings, whenEmpty, addTo, ...place}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigate();
  if (findings.length === 0 && !whenEmpty) return null;
  return (
    <Card
      title={title}
      action={
        addTo && (
          <Button
            variant="link"
            icon={Plus}
            label={t('add')}
            spokenLabel={t('analysis:finding.add')}
            onPress={() =>
              navigation.navigate('FindingForm', {
                clientId: place.bundle.client.id,
                assessmentId: addTo,
              })
            }
          />
        )
      }>
      {findings.length === 0 ? (
        <Text colour="soft">{whenEmpty}</Text>
      ) : (
        <PagedRows
          items={findings}
          inSight={4}
          pageSize={PAGE_SIZE}
          renderRow={finding => <FindingRow key={finding.id} finding={finding} {...place} />}
        />
      )}
    </Card>
  );
}
