import {
  FITNESS_BATTERIES,
  fitnessNorms,
  hasOwnNorms,
  suggestedBattery,
  type Client,
  type FitnessBattery,
  type FitnessTaker,
} from '@plumbline/core';
import {compact, uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Person} from '../../../components/Person';
import {Segmented} from '../../../components/Segmented';
import {useVoice} from '../../../hooks/useVoice';
import {groupWords} from '../normWords';
import {ReferenceChoice} from './ReferenceChoice';

interface Props {
  client: Client;
  taker: FitnessTaker;
  battery: FitnessBattery;
  /** Left out where a stored assessment was reopened, since its battery is fixed. */
  onSwitch?: (battery: FitnessBattery) => void;
}

const BATTERIES = Object.keys(FITNESS_BATTERIES) as FitnessBattery[];

/** Who is tested, against whom, and on which battery. */
export function BatteryCard({client, taker, battery, onSwitch}: Props): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const [group, otherGroup] = uniq(
    compact(FITNESS_BATTERIES[battery].map(test => groupWords(fitnessNorms(test, taker), voice))),
  );
  const basis = otherGroup ? 'byTest' : 'group';
  return (
    <Card>
      <Person
        name={client.name}
        detail={t(`fitness:basis.${group ? basis : 'none'}`, {group, age: taker.age})}
      />
      {onSwitch && (
        <Segmented
          label={t('fitness:battery.label')}
          value={battery}
          options={BATTERIES.map(value => {
            const name = t(`fitness:battery.${value}`);
            return {
              value,
              label:
                value === suggestedBattery(taker.age)
                  ? t('fitness:battery.suggested', {name})
                  : name,
            };
          })}
          onChange={onSwitch}
        />
      )}
      {!hasOwnNorms(client.sex) && client.referenceSex && (
        <ReferenceChoice client={client} label={t('fitness:reference.label')} />
      )}
    </Card>
  );
}
