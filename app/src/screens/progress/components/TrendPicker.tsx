import type {Trend} from '@plumbline/core';
import {groupBy, sortBy} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {Row, Rows} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useTrendWords} from '../useTrendWords';

interface Props {
  trends: Trend[];
  shown: Trend;
  /** Called with the shown trend if the sheet is dismissed. */
  onPick: (trend: Trend) => void;
}

export function TrendPicker({trends, shown, onPick}: Props): ReactNode {
  const {t} = useTranslation('progress');
  const {wordsOf, latestOf} = useTrendWords();
  const named = trends.map(trend => ({trend, name: wordsOf(trend.focus.latest).name}));
  const groups = groupBy(named, ({trend}) => trend.focus.latest.assessment.type);
  return (
    <Sheet title={t('trend.choose')} onClose={() => onPick(shown)}>
      {Object.entries(groups).map(([type, group]) => (
        <Fragment key={type}>
          <Text role="heading" aria-level={2} variant="label" colour="accent" className="pt-1">
            {t(`assessments:types.${type}`)}
          </Text>
          <Rows>
            {sortBy(group, ['name']).map(({trend, name}) => (
              <Row
                key={trend.measure}
                title={name}
                detail={`${latestOf(trend)} · ${t('trend.visits', {count: trend.focus.points.length})}`}
                trailing={trend === shown && <Icon shape={Check} colour="accent" />}
                onPress={() => onPick(trend)}
              />
            ))}
          </Rows>
        </Fragment>
      ))}
    </Sheet>
  );
}
