import {evaluateRom, severityRank, type Measurement} from '@plumbline/core';
import {sortBy} from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {memo, type ReactNode} from 'react';
import {BodyMap} from '../../../components/BodyMap';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {useVoice} from '../../../hooks/useVoice';
import {romFindingWords} from '../wording';

/** What the rules make of the values taken so far, worst first. */
export const LiveFindings = memo(function LiveFindings({
  values,
}: {
  values: Measurement[];
}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  if (values.length === 0) return null;
  const findings = sortBy(evaluateRom(values).findings, [({severity}) => -severityRank(severity)]);
  if (findings.length === 0) {
    return (
      <Card title={t('rom:findings.title')}>
        <Notice tone="good" icon={CircleCheck} text={t('rom:findings.none')} />
      </Card>
    );
  }
  return (
    <Card title={t('rom:findings.title')}>
      <Rows>
        {findings.map(finding => {
          const {title, detail, check} = romFindingWords(finding, voice);
          return (
            <Row
              key={finding.topic}
              title={title}
              detail={`${detail}\n${t('rom:findings.check', {tissues: check})}`}
              trailing={
                <Chip tone={finding.severity} label={t(`common:severity.${finding.severity}`)} />
              }
            />
          );
        })}
      </Rows>
      <BodyMap
        label={t('rom:findings.map')}
        marks={findings.map(({region, side, severity}) => ({region, side, tone: severity}))}
      />
    </Card>
  );
});
