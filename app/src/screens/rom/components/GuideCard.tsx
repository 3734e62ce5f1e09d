import {romPose} from '@plumbline/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import type {RomCapture} from '../../../store/romCaptureSlice';

interface Props {
  capture: RomCapture;
  sensorMissing: boolean;
  onByHand: (byHand: boolean) => void;
}

/** How the client lies or stands, and where the phone goes. */
export function GuideCard({capture, sensorMissing, onByHand}: Props): ReactNode {
  const {t} = useTranslation('rom');
  const {byHand, zeroed, upperReading} = capture;
  const {key, method} = capture.target.movement;
  const withPhone = !byHand && !sensorMissing;
  const atSecondPlace = method === 'across_joint' ? zeroed : upperReading !== null;
  const pose = useMemo(() => {
    const drawn = romPose(key, atSecondPlace ? 'second' : 'first');
    return withPhone ? drawn : {...drawn, phone: undefined};
  }, [key, atSecondPlace, withPhone]);

  return (
    <Card>
      <View className="flex-row gap-3.5">
        <Figure pose={pose} width={116} height={124} />
        <View className="flex-1 gap-1">
          <Text role="heading" aria-level={2} variant="strong">
            {t(withPhone ? 'guide.phone' : 'guide.position')}
          </Text>
          <Text variant="caption" className="grow">
            {withPhone && `${t(`movements.${key}.placement`)} `}
            {t(`movements.${key}.position`)}
          </Text>
          {!sensorMissing && (
            <Button
              variant="link"
              className="-mb-3 -mt-1 self-start"
              icon={byHand ? Smartphone : Keyboard}
              label={t(byHand ? 'byHand.off' : 'byHand.on')}
              onPress={() => onByHand(!byHand)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}
