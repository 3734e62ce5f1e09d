import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {EmptyState, Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {ArchiveButton} from './components/ArchiveButton';
import {ExerciseDrawings} from './components/ExerciseDrawings';
import {ExerciseVersions} from './components/ExerciseVersions';
import {findExercise} from './exerciseWords';

function Step({number, text}: {number: number; text: string}): ReactNode {
  return (
    <View className="flex-row items-start gap-3">
      <View className="min-h-[24px] min-w-[24px] items-center justify-center rounded-full bg-tint">
        <Text variant="label" colour="accent">
          {number}
        </Text>
      </View>
      <Text className="flex-1 pt-px">{text}</Text>
    </View>
  );
}

export function ExerciseScreen({route, navigation}: ScreenProps<'Exercise'>): ReactNode {
  const {t} = useTranslation('program');
  const exercise = findExercise(route.params.exerciseId, t, useMe().exercises);
  if (!exercise) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState
          icon={Dumbbell}
          tone="neutral"
          title={t('unknownExercise')}
          message={t('unknownExerciseCure')}
        />
      </Screen>
    );
  }

  const {name, steps, poses, own} = exercise;
  return (
    <Screen
      title={t('detail.title')}
      action={
        own && (
          <IconButton
            label={t('own.edit')}
            icon={Pencil}
            onPress={() => navigation.navigate('ExerciseForm', route.params)}
          />
        )
      }>
      <Card title={name}>
        <View className="flex-row flex-wrap gap-1.5">
          <Chip tone="accent" label={t(`categories.${exercise.category}`)} />
          <Chip label={t(`common:regions.${exercise.targetRegion}`)} />
          {own && <Chip label={t('library.own')} />}
        </View>
        {own?.archived && <Notice tone="neutral" text={t('own.archivedNotice')} />}
        {poses && <ExerciseDrawings poses={poses} />}
      </Card>
      {steps.length > 0 && (
        <Card title={t('detail.steps')}>
          {steps.map((text, index) => (
            <Step key={index} number={index + 1} text={text} />
          ))}
          <Text variant="caption">{t('detail.safety')}</Text>
        </Card>
      )}
      {own ? <ArchiveButton {...own} /> : <ExerciseVersions exercise={exercise} />}
    </Screen>
  );
}
