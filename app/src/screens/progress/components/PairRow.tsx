import type {VisitPair} from '@plumbline/core';
import {compact, upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {PROGRESS_LOOKS} from '../looks';

interface Props<T> {
  title: string;
  pair: VisitPair<T>;
  valueWords: (item: T) => string;
  /** Left out, the chip only says which way it went. */
  change?: string;
}

/** One thing at the earlier visit and at the later, with the change. */
export function PairRow<T>({title, pair, valueWords, change}: Props<T>): ReactNode {
  const {t} = useTranslation('progress');
  const {progress} = pair;
  const [before, after] = [pair.before, pair.after].map(item =>
    item ? valueWords(item) : t('compare.notAssessed'),
  );
  const hasMoved = progress === 'better' || progress === 'worse';
  return (
    <Row
      title={title}
      detail={compact([t('compare.fromTo', {before, after}), !hasMoved && change]).join(' · ')}
      trailing={
        hasMoved && (
          <View className="max-w-[50%]">
            <Chip
              label={upperFirst(change ?? t(`compare.${progress}`))}
              {...PROGRESS_LOOKS[progress]}
            />
          </View>
        )
      }
    />
  );
}
