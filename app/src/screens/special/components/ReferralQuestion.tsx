import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';

interface Props {
  question: string;
  answer: boolean | null;
  onAnswer: (refers: boolean) => unknown;
}

export function ReferralQuestion({question, answer, onAnswer}: Props): ReactNode {
  const {t} = useTranslation();
  const label = t(`special:questions.${question}`);
  const given = answer ? 'yes' : 'no';
  return (
    <View className="gap-2">
      <Text>{label}</Text>
      <Segmented
        label={label}
        value={answer === null ? null : given}
        options={['yes', 'no'].map(value => ({value, label: t(value)}))}
        onChange={value => onAnswer(value === 'yes')}
      />
    </View>
  );
}
