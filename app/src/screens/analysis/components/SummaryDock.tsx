import {isBlankAssessment, trainsClient, type Assessment, type Bundle} from '@plumbline/core';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components/Button';
import {useSendToAnalysis} from '../../../hooks/analysis';
import {useMe} from '../../../hooks/me';
import {useReport} from '../../reports/usePdf';

interface Props {
  bundle: Bundle;
  assessment: Assessment;
  /** Absent for someone who may not edit it. */
  onEdit: (() => void) | undefined;
  onOpenProgram: () => void;
}

export function SummaryDock({bundle, assessment, onEdit, onOpenProgram}: Props): ReactNode {
  const {t} = useTranslation('analysis');
  const report = useReport(bundle);
  const send = useSendToAnalysis(assessment);
  const maySend = trainsClient(useMe().profile, bundle.client);
  const {status} = assessment;

  const second: ButtonProps =
    status === 'draft' && onEdit
      ? {label: t('continue'), onPress: onEdit}
      : {
          label: t('report'),
          icon: FileText,
          busy: report.busy,
          onPress: () => report.share(assessment.id),
        };

  function main(): ButtonProps {
    if (maySend && status === 'draft')
      return {label: t('send'), disabled: isBlankAssessment(bundle, assessment.id), onPress: send};
    if (maySend && status === 'failed')
      return {label: t('common:retry'), icon: RotateCw, onPress: send};
    return {label: t('openProgram'), onPress: onOpenProgram};
  }

  return (
    <>
      <Button variant="tinted" className="flex-1" {...second} />
      <Button className="flex-1" {...main()} />
    </>
  );
}
