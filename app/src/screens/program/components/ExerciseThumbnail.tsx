import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Figure} from '../../../components/Figure';
import {Icon} from '../../../components/Icon';
import type {ShownExercise} from '../exerciseWords';

const SIZE = {width: 60, height: 60};

export function ExerciseThumbnail({poses}: Pick<ShownExercise, 'poses'>): ReactNode {
  if (poses) return <Figure pose={poses.end} {...SIZE} />;
  return (
    <View className="items-center justify-center rounded-control bg-tint" style={SIZE}>
      <Icon shape={Dumbbell} size={26} colour="accent" />
    </View>
  );
}
