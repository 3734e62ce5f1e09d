import {DYNAMIC_CHECKS, dynamicCheckKey, seenDynamicChecks} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Toggle} from '../../../components/Toggles';
import type {AssessmentDraft} from '../../../hooks/assessments';

export function Checklist({draft}: {draft: AssessmentDraft}): ReactNode {
  const {t} = useTranslation('dynamic');
  const seen = seenDynamicChecks(draft.body.measurements);
  return (
    <Card title={t('checklist')}>
      {DYNAMIC_CHECKS.map(check => (
        <Toggle
          key={check}
          label={t(`checks.${check}.name`)}
          detail={t(`checks.${check}.detail`)}
          value={seen.includes(check)}
          onChange={on =>
            void draft.put(
              'measurements',
              dynamicCheckKey(check),
              on ? {value: 1, unit: 'count'} : null,
            )
          }
        />
      ))}
    </Card>
  );
}
