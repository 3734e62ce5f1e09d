import {MAX_FACILITY_EXERCISES} from '@plumbline/core';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {showProblem} from '../../components/toast';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {ExerciseFinder} from './components/ExerciseFinder';
import {ExerciseThumbnail} from './components/ExerciseThumbnail';
import {kindWords} from './exerciseWords';

export function ExerciseLibraryScreen({navigation}: ScreenProps<'ExerciseLibrary'>): ReactNode {
  const {t} = useTranslation('program');
  const isFull = useMe().exercises.length >= MAX_FACILITY_EXERCISES;
  const add = (): void =>
    isFull ? showProblem(t('own.full')) : navigation.navigate('ExerciseForm');
  return (
    <Screen
      title={t('library.title')}
      scrolls={false}
      action={<IconButton label={t('own.new')} icon={Plus} onPress={add} />}>
      <ExerciseFinder
        withArchived
        renderRow={exercise => (
          <Row
            singleLine
            leading={<ExerciseThumbnail poses={exercise.poses} />}
            title={exercise.name}
            detail={kindWords(exercise, t)}
            trailing={exercise.own?.archived ? <Chip label={t('library.archived')} /> : undefined}
            onPress={() => navigation.navigate('Exercise', {exerciseId: exercise.id})}
          />
        )}
      />
    </Screen>
  );
}
