import {FITNESS_POSES, hasYouthProtocol, type FitnessTest} from '@plumbline/core';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';

export function StopNotice({test}: {test: FitnessTest}): ReactNode {
  const {t} = useTranslation('fitness');
  return (
    <Notice
      tone="moderate"
      icon={OctagonX}
      text={`${t(`tests.${test}.stop`)} ${t('protocol.alwaysStop')}`}
    />
  );
}

/** How a test is set up, done and scored, and when to stop it. */
export const ProtocolCard = memo(function ProtocolCard({
  test,
  age,
}: {
  test: FitnessTest;
  age: number;
}): ReactNode {
  const {t} = useTranslation('fitness');
  const context = hasYouthProtocol(test, age) ? 'youth' : undefined;
  const [setUp, method, scoring] = ['setUp', 'method', 'scoring'].map(part => (
    <View key={part} className="shrink gap-0.5">
      <Text variant="label" colour="soft">
        {t(`protocol.${part}`)}
      </Text>
      <Text>{t(`tests.${test}.${part}`, {context})}</Text>
    </View>
  ));
  return (
    <Card title={t('protocol.title')}>
      <View className="flex-row items-center gap-3.5">
        <Figure pose={FITNESS_POSES[test]} width={112} height={112} />
        {setUp}
      </View>
      {method}
      {scoring}
      <StopNotice test={test} />
    </Card>
  );
});
