import {classComparisons, classMarks, type ClassBoard} from '@plumbline/core';
import type {CsvRow} from '../transfer/csv';

const HEADINGS = {
  en: [
    'Student',
    'Mean error (°)',
    'Subject',
    'Measurement',
    'Unit',
    'Value',
    "Instructor's value",
    'Difference',
    'First value',
    'Attempts',
  ],
  ko: [
    '수강생',
    '평균 오차(°)',
    '대상자',
    '측정 항목',
    '단위',
    '측정값',
    '강사 측정값',
    '차이',
    '첫 측정값',
    '시도 횟수',
  ],
};

/** One row for each value, and one for a student who submitted nothing. */
export function marksSheet(board: ClassBoard, language: keyof typeof HEADINGS): CsvRow[] {
  const comparisons = classComparisons(board);
  const rows = classMarks(board.students, comparisons).flatMap(({student, meanError}): CsvRow[] => {
    const own = comparisons.flatMap(({subject, key, unit, reference, entries}) =>
      entries
        .filter(({authorId}) => authorId === student.id)
        .map(({value, difference, firstValue, attempts}) => [
          student.name,
          meanError,
          subject,
          key,
          unit,
          value,
          reference,
          difference,
          firstValue,
          attempts,
        ]),
    );
    return own.length > 0
      ? own
      : [HEADINGS.en.map((_, column) => (column === 0 ? student.name : null))];
  });
  return [HEADINGS[language], ...rows];
}
