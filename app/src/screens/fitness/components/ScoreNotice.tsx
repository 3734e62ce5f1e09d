import {FITNESS_TESTS, type FitnessTest} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/States';
import type {ScoreWords} from '../scoreWords';
import type {ScoreEntry} from '../useScoreForm';

interface Props {
  test: FitnessTest;
  entry: ScoreEntry;
  words: ScoreWords;
}

/** Why what is typed is not stored, and the way on. */
export function ScoreNotice({test, entry, words}: Props): ReactNode {
  const {t} = useTranslation('fitness');
  switch (entry.notice) {
    case undefined:
      return null;
    case 'unlikely':
      return (
        <Notice tone="mild" text={t('entry.unlikely')}>
          <Button variant="link" label={t('entry.keep')} onPress={entry.keep} />
        </Notice>
      );
    case 'save_failed':
      return (
        <Notice tone="severe" text={t('entry.saveFailed')}>
          <Button variant="link" label={t('common:retry')} onPress={entry.keep} />
        </Notice>
      );
    case 'out_of_range':
      return (
        <Notice
          tone="severe"
          text={t('entry.impossible', {range: words.range(...FITNESS_TESTS[test].possible)})}
        />
      );
    default:
      return <Notice tone="severe" text={t(`common:problems.${entry.notice}`)} />;
  }
}
