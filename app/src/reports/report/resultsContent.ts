import {
  dynamicTrialOf,
  fitnessLevel,
  isFitnessBattery,
  markedMediaOf,
  measurementTrends,
  pictureOverlay,
  previousMeasurements,
  progressBetween,
  readDynamic,
  readPosture,
  specialTestsDone,
  subjectOf,
  type Assessment,
  type Bundle,
  type Grade,
  type MarkedMedia,
  type NormalBand,
  type PictureOverlay,
  type Progress,
  type Subject,
} from '@plumbline/core';
import {sortBy, upperFirst} from 'es-toolkit';
import type {Voice} from '../../screens/analysis/areaWording';
import {wordingFor} from '../../screens/analysis/wording';
import {assessmentName} from '../../screens/assessments/assessmentWords';
import {gradeVerdict} from '../../screens/fitness/scoreWords';
import {sidedName} from '../../screens/special/wording';
import type {Toned} from '../parts';
import type {Entry} from './findingsContent';

export interface FigureOnPaper {
  name: string;
  result: string;
  norm?: string;
  verdict?: Toned;
  value: number;
  grade: Grade | null;
  band: NormalBand | null;
  lastTime?: {value: number; words: string; change: string; progress: Progress};
}

export interface PictureOnPaper {
  item: MarkedMedia;
  overlay: PictureOverlay;
}

/** What one assessment measured. */
export interface ResultsContent {
  title: string;
  level: Toned | null;
  pictures: PictureOnPaper[];
  figures: FigureOnPaper[];
  tests: Entry[];
}

const TONES_BY_CONCERN = ['severe', 'moderate', 'mild', 'good', 'neutral'];
const concernRank = ({verdict}: FigureOnPaper): number =>
  TONES_BY_CONCERN.indexOf(verdict?.tone ?? 'neutral');

function figuresOf(bundle: Bundle, assessment: Assessment, voice: Voice): FigureOnPaper[] {
  const {t, format} = voice;
  const wording = wordingFor(voice);
  const previous = previousMeasurements(bundle, assessment);
  const bothSides = measurementTrends({...bundle, assessments: [assessment]}).map(({lines, band}) =>
    lines.map(({side, latest}) => {
      const {value, grade} = latest;
      const {
        name,
        value: result,
        norm,
        verdict,
        change,
      } = wording.measurement(assessment.type, latest);
      const before = previous.get(latest.key);
      const lastTime = before && {
        value: before.value,
        words: t('reports:report.earlier', {
          value: wording.measurement(assessment.type, before).value,
          date: format.day(before.assessment.date, 'date'),
        }),
        change: upperFirst(change(value - before.value)),
        progress: progressBetween(before, latest),
      };
      return {name: sidedName(name, side, t), result, norm, verdict, value, grade, band, lastTime};
    }),
  );
  return sortBy(bothSides, [sides => Math.min(...sides.map(concernRank))]).flat();
}

function picturesOf(subject: Subject): PictureOnPaper[] {
  const {assessment} = subject;
  return markedMediaOf(subject).map(item => {
    const readings =
      assessment.type === 'dynamic'
        ? readDynamic(item, dynamicTrialOf(assessment).side)
        : readPosture(item);
    return {item, overlay: pictureOverlay(item, readings)};
  });
}

export function resultsContent(
  bundle: Bundle,
  assessment: Assessment,
  voice: Voice,
): ResultsContent {
  const {t} = voice;
  const subject = subjectOf(bundle, assessment);
  const figures = figuresOf(bundle, assessment, voice);
  const grade = isFitnessBattery(assessment.type)
    ? fitnessLevel(figures.map(figure => figure.grade))
    : null;
  const level = grade && gradeVerdict(grade, voice);
  return {
    title: assessmentName(assessment, t),
    level: level && {...level, label: t('reports:report.level', {level: level.label})},
    pictures: picturesOf(subject),
    figures,
    tests: specialTestsDone(subject.body).map(({testName, region, side, result, pain}) => ({
      title: sidedName(t(`special:tests.${testName}.name`), side, t),
      details: [`${t(`common:regions.${region}`)} · ${t('special:pain.score', {pain})}`],
      verdict: {
        label: t(`special:results.${result}`),
        tone: result === 'pos' ? 'moderate' : 'good',
      },
    })),
  };
}
