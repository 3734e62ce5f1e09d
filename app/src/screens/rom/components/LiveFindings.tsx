import {
  evaluateRom,
  romTargetsOf,
  severityRank,
  type FindingDraft,
  type Measurement,
  type RomMovement,
} from '@plumbline/core';
import {intersectionBy, isEqual, sortBy} from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BodyMap} from '../../../components/BodyMap';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {useVoice} from '../../../hooks/useVoice';
import {romFindingWords} from '../wording';

const FindingRow = memo(function FindingRow({finding}: {finding: FindingDraft}) {
  const voice = useVoice();
  const {t} = voice;
  const {title, detail, check} = romFindingWords(finding, voice);
  return (
    <Row
      title={title}
      detail={`${detail}\n${t('rom:findings.check', {tissues: check})}`}
      trailing={<Chip tone={finding.severity} label={t(`severity.${finding.severity}`)} />}
    />
  );
}, isEqual);

function WorstFirst({findings}: {findings: FindingDraft[]}): ReactNode {
  return (
    <Rows>
      {sortBy(findings, [({severity}) => -severityRank(severity)]).map(finding => (
        <FindingRow key={finding.topic} finding={finding} />
      ))}
    </Rows>
  );
}

/** What the movement just measured gives, if anything. */
export function MovementFindings({
  movement,
  values,
}: {
  movement: RomMovement;
  values: Measurement[];
}): ReactNode {
  const {findings} = evaluateRom(intersectionBy(values, romTargetsOf(movement), ({key}) => key));
  if (findings.length === 0) return null;
  return (
    <Card>
      <WorstFirst findings={findings} />
    </Card>
  );
}

export const VisitFindings = memo(function VisitFindings({
  values,
}: {
  values: Measurement[];
}): ReactNode {
  const {t} = useTranslation('rom');
  if (values.length === 0) return null;
  const {findings} = evaluateRom(values);
  return (
    <Card title={t('findings.title')}>
      {findings.length === 0 ? (
        <Notice tone="good" icon={CircleCheck} text={t('findings.none')} />
      ) : (
        <>
          <BodyMap
            label={t('findings.map')}
            marks={findings.map(({region, side, severity}) => ({region, side, tone: severity}))}
          />
          <WorstFirst findings={findings} />
        </>
      )}
    </Card>
  );
});
