import {Image} from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {IconButton} from '../../../components/Button';
import {useZoom} from '../useZoom';

const ZOOM_STEP = 1.6;

/** A photo that can be enlarged and turned, by gesture or by button. */
export function PhotoReader({uri, label}: {uri: string; label: string}): ReactNode {
  const {t} = useTranslation('media');
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [quarterTurns, setQuarterTurns] = useState(0);
  const {gesture, style, zoomBy} = useZoom(width, height);
  const box = quarterTurns % 2 ? {width: height, height: width} : {width, height};

  return (
    <View className="flex-1 overflow-hidden rounded-card bg-card">
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden bg-well"
          onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
          <Animated.View
            style={[
              {flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
              style,
            ]}>
            <Image
              source={{uri}}
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              style={{
                ...box,
                position: 'absolute',
                transform: [{rotate: `${quarterTurns * 90}deg`}],
              }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-center gap-4 p-2.5">
        <IconButton
          variant="tinted"
          icon={ZoomOut}
          label={t('viewer.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          variant="tinted"
          icon={ZoomIn}
          label={t('viewer.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          variant="tinted"
          icon={RotateCw}
          label={t('viewer.turn')}
          onPress={() => setQuarterTurns(quarterTurns + 1)}
        />
      </View>
    </View>
  );
}
