import type {Pose} from '@plumbline/core';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';

interface Props extends PropsWithChildren {
  title: string;
  pose: Pose;
  mirrored: boolean;
  steps: string[];
}

/** An empty slot: how to place the client and the phone. */
export function SetUpCard({title, pose, mirrored, steps, children}: Props): ReactNode {
  return (
    <Card title={title}>
      <View
        className="items-center rounded-control bg-tint"
        style={{transform: [{scaleX: mirrored ? -1 : 1}]}}>
        <Figure pose={pose} width={170} height={190} />
      </View>
      {children}
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-2.5">
          <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-tint">
            <Text variant="chip" colour="accent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text colour="soft" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}
