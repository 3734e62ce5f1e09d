import {REACH_BOX_TOES, scoreScale} from '@plumbline/core';
import type {ReactNode} from 'react';
import {Labelled} from '../../../components/Field';
import {Segmented} from '../../../components/Segmented';
import {useVoice} from '../../../hooks/useVoice';
import {scoreWords} from '../scoreWords';
import type {ScoreEntry} from '../useScoreForm';

interface Props {
  entry: ScoreEntry;
  onChoose: (toesAt: number) => void;
}

/** Where the sit-and-reach box has the toes, and what the reading comes to from there. */
export function BoxChoice({entry: {value, zeroAt}, onChoose}: Props): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const {score} = scoreWords('sit_and_reach', voice);
  const label = t('fitness:box.question');
  const hint =
    value !== null && zeroAt !== 0 ? t('fitness:box.stored', {score: score(value)}) : undefined;

  // Boxes are sold by their centimetres, or by the nearest whole inch.
  function boxName(toesAt: number): string {
    const inches = Math.round(scoreScale('sit_and_reach', 'imperial').toReading(toesAt));
    return t(
      voice.units === 'imperial' && toesAt > 0 ? 'fitness:box.inBothUnits' : 'fitness:amounts.cm',
      {figure: toesAt, inches},
    );
  }

  return (
    <Labelled label={label} hint={hint}>
      <Segmented
        label={label}
        value={String(zeroAt)}
        options={REACH_BOX_TOES.map(toesAt => ({value: String(toesAt), label: boxName(toesAt)}))}
        onChange={toesAt => onChoose(Number(toesAt))}
      />
    </Labelled>
  );
}
