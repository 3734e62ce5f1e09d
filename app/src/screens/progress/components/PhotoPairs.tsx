import type {MediaView, VisitComparison} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {MarkedMediaView} from '../../posture/components/MarkedMediaView';

interface Props extends Pick<VisitComparison, 'photos'> {
  /** The two visits' dates, earlier first. */
  captions: string[];
}

/** One view's posture photos side by side, with their lines. */
export function PhotoPairs({photos, captions}: Props): ReactNode {
  const {t} = useTranslation('progress');
  const [view, setView] = useState<MediaView>();
  const shown =
    photos.find(({either}) => either.view === view) ??
    photos.find(({before, after}) => before && after) ??
    photos[0];
  if (!shown) return null;
  return (
    <Card title={t('compare.photos')}>
      <Segmented
        label={t('compare.view')}
        value={shown.either.view}
        options={photos.map(({either}) => ({
          value: either.view,
          label: t(`compare.views.${either.view}`),
        }))}
        onChange={setView}
      />
      <View className="flex-row gap-2.5">
        {[shown.before, shown.after].map((item, index) => (
          <View key={item?.id ?? index} className="flex-1 gap-1.5">
            {item ? (
              <MarkedMediaView item={item} />
            ) : (
              <View className="aspect-[3/4] items-center justify-center rounded-control bg-well p-3">
                <Text variant="caption" className="text-center">
                  {t('compare.noPhoto')}
                </Text>
              </View>
            )}
            <Text variant="label" className="text-center">
              {captions[index]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
