import {
  findOrRefuse,
  type Assessment,
  type Bundle,
  type MediaItem,
  type ProgramItem,
} from '@plumbline/core';
import {useMutation} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {showFailure, showProblem} from '../../components/toast';
import {useMe, useToday} from '../../hooks/me';
import {usePreference} from '../../hooks/preferences';
import {useVoice} from '../../hooks/useVoice';
import {useDevice} from '../../native/device';
import type {DocumentFile} from '../../native/documents/parts';
import type * as Reports from '../../reports';
import {PDF_FONT_FILES} from '../../reports/fontFiles';
import {useSession} from '../../session/contexts';
import {themeOf} from '../../themes/palettes';
import {assessmentName} from '../assessments/assessmentWords';

interface PdfCommand<Input> {
  busy: boolean;
  /** Makes the PDF and opens the share sheet. Shows any failure. */
  share: (input: Input) => unknown;
}

function usePdf<Input>(
  bundle: Bundle,
  print: (reports: typeof Reports, job: Reports.PrintJob, input: Input) => Promise<DocumentFile>,
): PdfCommand<Input> {
  const {readAsset, shareFile, reportCrash} = useDevice();
  const job: Reports.PrintJob = {
    bundle,
    me: useMe(),
    today: useToday(),
    voice: useVoice(),
    language: useTranslation().i18n.language,
    theme: themeOf(usePreference('accent'), 'light'),
    readFont: (family, weight) => readAsset(PDF_FONT_FILES[family][weight]),
  };
  const {isPending, mutate} = useMutation({
    mutationFn: async (input: Input) =>
      shareFile(await print(await import('../../reports'), job, input)),
    onError: error => {
      reportCrash(error);
      showFailure(error);
    },
  });
  return {busy: isPending, share: mutate};
}

export function useHandout(bundle: Bundle): PdfCommand<ProgramItem[]> {
  return usePdf(bundle, ({printHandout}, job, items: ProgramItem[]) => printHandout(job, items));
}

/** `share` takes an assessment's id, and offers to add the others of its day. */
export function useReport(bundle: Bundle): PdfCommand<string> {
  const {t} = useTranslation('reports');
  const {media} = useSession();
  const confirm = useConfirm();

  async function readPhoto(item: MediaItem): Promise<Uint8Array | null> {
    const bytes = await media.bytesOf(item).catch(() => null);
    if (!bytes) showProblem(t('photosMissing'));
    return bytes;
  }

  const {busy, share} = usePdf(
    bundle,
    ({printReport}, job, assessments: [Assessment, ...Assessment[]]) =>
      printReport(job, assessments, readPhoto),
  );

  const wantsWholeVisit = (others: Assessment[]): Promise<boolean> =>
    confirm({
      title: t('scope.title'),
      message: t('scope.message', {
        others: uniq(others.map(other => assessmentName(other, t))).join(' · '),
      }),
      action: t('scope.all'),
      cancel: t('scope.one'),
    });

  return {
    busy,
    share: async assessmentId => {
      const assessment = findOrRefuse(bundle.assessments, assessmentId);
      const others = bundle.assessments.filter(
        ({id, date}) => id !== assessmentId && date === assessment.date,
      );
      share(
        others.length > 0 && (await wantsWholeVisit(others))
          ? [assessment, ...others]
          : [assessment],
      );
    },
  };
}
