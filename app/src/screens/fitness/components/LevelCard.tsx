import {fitnessLevel} from '@plumbline/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import {TONES} from '../../../themes/tones';
import {gradeVerdict} from '../scoreWords';
import {ProfileChart} from './ProfileChart';
import type {ComparedResult} from './ResultRow';

/** With fewer, the profile would be a line, and the bars below say it better. */
const FEWEST_SPOKES = 3;

export function LevelCard({results}: {results: ComparedResult[]}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const level = fitnessLevel(results.map(({grade}) => grade));
  if (!level) return null;
  const verdict = gradeVerdict(level, voice);
  const spokes = results.flatMap(({test, grade, position, earlier}) =>
    grade && position !== null
      ? {name: t(`fitness:tests.${test}.short`), position, earlier, ...gradeVerdict(grade, voice)}
      : [],
  );
  const showsEarlier = spokes.every(({earlier}) => earlier !== null);
  return (
    <Card title={t('fitness:result.level')}>
      <View className="-mt-2">
        <Text variant="figure" colour={TONES[verdict.tone].text}>
          {verdict.label}
        </Text>
        <Text variant="caption">{t('fitness:result.levelBasis', {count: spokes.length})}</Text>
      </View>
      {spokes.length >= FEWEST_SPOKES && (
        <View>
          <ProfileChart
            spokes={spokes}
            label={t('fitness:result.profile', {
              grades: spokes.map(({name, label}) => `${name} ${label}`).join(', '),
            })}
          />
          <Text variant="caption" className="text-center">
            {t(showsEarlier ? 'fitness:result.keyWithEarlier' : 'fitness:result.key')}
          </Text>
        </View>
      )}
    </Card>
  );
}
