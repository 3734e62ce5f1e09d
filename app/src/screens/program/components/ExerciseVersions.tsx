import {EFFORTS, itemVersion, programItemFor} from '@plumbline/core';
import type {ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import {useNavigate} from '../../../navigation/useNavigate';
import {itemWords, type ShownExercise} from '../exerciseWords';
import {ExerciseThumbnail} from './ExerciseThumbnail';

const EFFORT_TONES = {easier: 'good', harder: 'moderate'} as const;

/** A built-in exercise's usual dose, and its easier and harder versions. */
export function ExerciseVersions({exercise}: {exercise: ShownExercise}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const navigation = useNavigate();
  const usual = programItemFor(exercise);
  const {dose, frequency} = itemWords(usual, voice, []);
  return (
    <>
      <Card title={t('program:detail.dose')}>
        <Text>{[dose, frequency].join('\n')}</Text>
      </Card>
      <Card title={t('program:detail.versions')}>
        <Rows>
          {EFFORTS.map(effort => {
            const version = itemVersion(usual, effort);
            if (!version) return null;
            const {exerciseId} = version;
            const words = itemWords(version, voice, []);
            return (
              <Row
                key={effort}
                leading={<ExerciseThumbnail poses={words.poses} />}
                title={words.name}
                detail={words.dose}
                trailing={<Chip tone={EFFORT_TONES[effort]} label={t(`program:item.${effort}`)} />}
                onPress={
                  exerciseId === exercise.id
                    ? undefined
                    : () => navigation.replace('Exercise', {exerciseId})
                }
              />
            );
          })}
        </Rows>
      </Card>
    </>
  );
}
