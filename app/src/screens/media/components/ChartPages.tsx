import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {viewableKey, type Viewable} from '../viewable';
import {MediaViewer} from './MediaViewer';
import {Thumbnail} from './Thumbnail';

interface Props {
  pages: Viewable[];
  onRemove?: (page: Viewable) => void;
}

const Thumbnails = memo(function Thumbnails({
  pages,
  onOpen,
}: {
  pages: Viewable[];
  onOpen: (index: number) => void;
}): ReactNode {
  const {t} = useTranslation('media');
  return pages.map((page, index) => (
    <Thumbnail
      key={viewableKey(page)}
      viewable={page}
      width={69}
      label={t('chart.page', {page: index + 1, total: pages.length})}
      onPress={() => onOpen(index)}
    />
  ));
});

/** The pages of a paper chart in small. Each opens to be read. */
export function ChartPages({pages, onRemove}: Props): ReactNode {
  const {t} = useTranslation('media');
  const [openIndex, setOpenIndex] = useState(-1);
  const openPage = pages[openIndex];
  const close = (): void => setOpenIndex(-1);

  const turnBy = (step: 1 | -1): ReactNode => (
    <IconButton
      variant="tinted"
      icon={step > 0 ? ChevronRight : ChevronLeft}
      label={t(step > 0 ? 'viewer.next' : 'viewer.previous')}
      disabled={!pages[openIndex + step]}
      onPress={() => setOpenIndex(openIndex + step)}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      <Thumbnails pages={pages} onOpen={setOpenIndex} />
      {openPage && (
        <MediaViewer
          title={t('chart.page', {page: openIndex + 1, total: pages.length})}
          viewable={openPage}
          onClose={close}
          dock={
            <View className="flex-1 flex-row items-center gap-2.5">
              {turnBy(-1)}
              <Button
                className="flex-1"
                variant={onRemove ? 'danger' : 'quiet'}
                label={t(onRemove ? 'chart.remove' : 'common:done')}
                onPress={() => {
                  close();
                  onRemove?.(openPage);
                }}
              />
              {turnBy(1)}
            </View>
          }
        />
      )}
    </View>
  );
}
