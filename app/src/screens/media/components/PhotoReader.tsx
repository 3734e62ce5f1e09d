import type {PicturePoint} from '@plumbline/core';
import {Image} from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {IconButton} from '../../../components/Button';
import {useZoom} from '../../posture/editor/useZoom';
import {pinched} from '../../posture/picture/framing';

const ZOOM_STEP = 1.6;
const DOUBLE_TAP_ZOOM = 2.5;
const LAYER = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  pointerEvents: 'none',
} as const;

/** A photo that can be enlarged and turned, by gesture or by button. */
export function PhotoReader({uri, label}: {uri: string; label: string}): ReactNode {
  const {t} = useTranslation('media');
  const [stage, setStage] = useState({width: 1, height: 1});
  const [quarterTurns, setQuarterTurns] = useState(0);
  const {zoom, gesture, jumpTo, slideBy, pictureStyle} = useZoom(stage, stage);
  const {width, height} = stage;
  const box = quarterTurns % 2 ? {width: height, height: width} : {width, height};

  const zoomBy = (factor: number, at: PicturePoint = {x: width / 2, y: height / 2}): void =>
    jumpTo(pinched(zoom, at, factor, stage));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({changeX, changeY}) => slideBy({x: changeX, y: changeY}));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(at => zoomBy(zoom.scale > 1 ? 1 / zoom.scale : DOUBLE_TAP_ZOOM, at));
  const tools = [
    {icon: ZoomOut, label: t('viewer.zoomOut'), onPress: () => zoomBy(1 / ZOOM_STEP)},
    {icon: ZoomIn, label: t('viewer.zoomIn'), onPress: () => zoomBy(ZOOM_STEP)},
    {icon: RotateCw, label: t('viewer.turn'), onPress: () => setQuarterTurns(quarterTurns + 1)},
  ];

  return (
    <View className="flex-1 overflow-hidden rounded-card bg-card">
      <GestureDetector gesture={Gesture.Simultaneous(gesture, drag, doubleTap)}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden bg-well"
          onLayout={({nativeEvent}) => setStage(nativeEvent.layout)}>
          <Animated.View style={[LAYER, pictureStyle]}>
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
        {tools.map(tool => (
          <IconButton key={tool.label} variant="tinted" {...tool} />
        ))}
      </View>
    </View>
  );
}
