import type {AssessmentStatus} from '@plumbline/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

const LOOKS = {
  done: {icon: CircleCheck, mark: 'good', ink: 'ink', line: 'bg-good-fill'},
  here: {icon: CircleDot, mark: 'accent', ink: 'accent', line: 'bg-good-fill'},
  failed: {icon: CircleAlert, mark: 'severe', ink: 'severe', line: 'bg-severe-fill'},
  ahead: {icon: Circle, mark: 'figure', ink: 'soft', line: 'bg-line'},
} as const;

const STEPS: Record<AssessmentStatus, Partial<Record<AssessmentStatus, keyof typeof LOOKS>>> = {
  draft: {draft: 'here', submitted: 'ahead', analysed: 'ahead'},
  submitted: {draft: 'done', submitted: 'here', analysed: 'ahead'},
  analysed: {draft: 'done', submitted: 'done', analysed: 'done'},
  failed: {draft: 'done', submitted: 'done', failed: 'failed'},
};

export function StatusSteps({status}: {status: AssessmentStatus}): ReactNode {
  const {t} = useTranslation('assessments');
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('analysis:status', {status: t(`status.${status}`)})}
      className="flex-row flex-wrap items-center gap-1.5">
      {Object.entries(STEPS[status]).map(([step, state], index) => {
        const {icon, mark, ink, line} = LOOKS[state];
        return (
          <Fragment key={step}>
            {index > 0 && <View className={`h-0.5 min-w-[8px] flex-1 rounded-full ${line}`} />}
            <Icon shape={icon} colour={mark} />
            <Text variant="label" colour={ink}>
              {t(`status.${step}`)}
            </Text>
          </Fragment>
        );
      })}
    </View>
  );
}
