import type {MarkedMedia, Side} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {slotOf} from '../picture/pictureSet';
import {MarkedMediaView} from './MarkedMediaView';

/** An assessment's pictures side by side. A tap enlarges one. */
export function PictureGallery({items, side}: {items: MarkedMedia[]; side?: Side}): ReactNode {
  const {t} = useTranslation('posture');
  const [openId, setOpenId] = useState<string | null>(null);
  const open = items.find(({id}) => id === openId);
  if (items.length === 0) return null;
  return (
    <View className="flex-row justify-center gap-2">
      {items.map(item => (
        <View key={item.id} className="max-w-[260px] flex-1 gap-1">
          <MarkedMediaView item={item} side={side} onPress={() => setOpenId(item.id)} />
          <Text variant="caption" className="text-center">
            {t(`slots.${slotOf(item.view)}`)}
          </Text>
        </View>
      ))}
      {open && (
        <Sheet title={t(`${open.kind}.names.${slotOf(open.view)}`)} onClose={() => setOpenId(null)}>
          <MarkedMediaView item={open} side={side} />
        </Sheet>
      )}
    </View>
  );
}
