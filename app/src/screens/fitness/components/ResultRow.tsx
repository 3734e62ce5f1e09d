import {progressBetween, type DatedMeasurement, type FitnessResult} from '@plumbline/core';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import {TONES} from '../../../themes/tones';
import {PROGRESS_LOOKS} from '../../progress/looks';
import {normalWords, percentileWords, sourceWords} from '../normWords';
import {gradeVerdict, scoreWords} from '../scoreWords';
import {GradeBar} from './GradeBar';

export interface ComparedResult extends FitnessResult {
  previous?: DatedMeasurement;
  /** Where the previous score lies on today's norm. */
  earlier: number | null;
}

export function ResultRow({result}: {result: ComparedResult}): ReactNode {
  const voice = useVoice();
  const {t, format} = voice;
  const {test, value, age, grade, norms, position, previous, earlier} = result;
  const words = scoreWords(test, voice);
  const notes = compact([
    sourceWords(norms, age, voice),
    grade && grade !== 'normal' && test === 'six_min_walk' && t('fitness:result.estimatedTails'),
    !grade && norms.length > 0 && t('fitness:result.needsReference'),
  ]);
  return (
    <View className="gap-1.5 py-3">
      <View>
        <View className="flex-row items-center gap-3">
          <Text variant="strong" className="flex-1">
            {t(`fitness:tests.${test}.name`)}
          </Text>
          <Chip {...(grade ? gradeVerdict(grade, voice) : {label: t('fitness:notGraded')})} />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading">{words.score(value)}</Text>
          {previous && (
            <Text
              variant="caption"
              colour={
                TONES[PROGRESS_LOOKS[progressBetween(previous, result.measurement)].tone].text
              }>
              {t('fitness:result.since', {
                change: words.change(value - previous.value),
                day: format.day(previous.assessment.date),
              })}
            </Text>
          )}
        </View>
      </View>
      {position !== null && <GradeBar position={position} earlier={earlier} />}
      <View className="gap-0.5">
        <Text variant="caption">
          {compact([normalWords(norms, words, voice), percentileWords(result, voice)]).join(' · ')}
        </Text>
        {notes.map(note => (
          <Text key={note} variant="tiny">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}
