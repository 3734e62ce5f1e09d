import {
  CATEGORIES,
  addDays,
  clientFindings,
  precautionsFor,
  type ProgramItem,
} from '@plumbline/core';
import {range} from 'es-toolkit';
import type {DocumentFile} from '../../native/documents/parts';
import {itemWords, programSizeWords} from '../../screens/program/exerciseWords';
import {heldWords} from '../../screens/program/heldWords';
import {printLetter, type PrintJob} from '../letter';
import {TYPE, notice, section} from '../parts';
import {text} from '../pdf/boxes';
import {exerciseCard, type CardLabels, type ExerciseOnPaper} from './exerciseCard';

const A_MONDAY = '2024-01-01';

export function printHandout(job: PrintJob, items: ProgramItem[]): Promise<DocumentFile> {
  const {bundle, me, today, voice} = job;
  const {t, format} = voice;
  const labels: CardLabels = {
    start: t('program:detail.start'),
    end: t('program:detail.end'),
    weekdays: range(7).map(day => format.day(addDays(A_MONDAY, day), 'weekday')),
  };
  const groups = CATEGORIES.map(category => ({
    title: t(`program:categories.${category}`),
    exercises: items
      .filter(item => item.category === category)
      .map((item): ExerciseOnPaper => ({
        ...itemWords(item, voice, me.exercises),
        note: item.note && t('reports:handout.note', {note: item.note}),
      })),
  }));
  const held = heldWords(precautionsFor(clientFindings(bundle).current).held, t);

  return printLetter(job, {
    title: t('reports:handout.title'),
    day: today,
    facts: [programSizeWords(items, t)],
    trainerId: bundle.client.trainerId,
    content: groups,
    body: () => [
      ...(held.regions ? [notice({label: t('reports:handout.held', held), tone: 'severe'})] : []),
      text(`${t('program:detail.safety')} ${t('reports:handout.tick')}`, TYPE.caption),
      ...groups.flatMap(({title, exercises}) =>
        section(
          title,
          exercises.map(exercise => exerciseCard(exercise, labels)),
        ),
      ),
    ],
  });
}
