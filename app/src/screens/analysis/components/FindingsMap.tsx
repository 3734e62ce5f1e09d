import {SEVERITIES, type ReviewedFinding} from '@plumbline/core';
import {countBy, uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BodyMap} from '../../../components/BodyMap';
import type {BodyMark} from '../../../components/BodyMapShapes';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {sidedName} from '../../special/wording';

export function FindingsMap({
  current,
  resolved = [],
}: {
  current: ReviewedFinding[];
  resolved?: ReviewedFinding[];
}): ReactNode {
  const {t} = useTranslation('analysis');
  const totals = countBy(current, ({severity}) => severity);
  const marks = [
    ...current.map(({region, side, severity}): BodyMark => ({region, side, tone: severity})),
    ...resolved.map(({region, side}): BodyMark => ({region, side, tone: 'good'})),
  ];
  const regions = uniq(
    marks.map(({region, side}) => sidedName(t(`common:regions.${region}`), side, t)),
  ).join('; ');
  return (
    <Card className="flex-row flex-wrap items-center justify-around">
      <View className="-m-2">
        <BodyMap
          height={208}
          marks={marks}
          label={t(regions ? 'map.marked' : 'map.blank', {regions})}
        />
      </View>
      <View className="items-end gap-1.5">
        <View className="items-end">
          <Text variant="figure">{current.length}</Text>
          <Text variant="caption">{t('map.findings', {count: current.length})}</Text>
        </View>
        {SEVERITIES.filter(severity => totals[severity])
          .reverse()
          .map(severity => (
            <Chip
              key={severity}
              tone={severity}
              label={t(`map.${severity}`, {total: totals[severity]})}
            />
          ))}
        {resolved.length > 0 && (
          <Chip tone="good" label={t('map.resolved', {total: resolved.length})} />
        )}
      </View>
    </Card>
  );
}
