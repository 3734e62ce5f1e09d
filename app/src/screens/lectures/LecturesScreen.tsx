import {belongsTo, weekAround, type Lecture} from '@plumbline/core';
import {groupBy} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ServerRead} from '../../components/ServerRead';
import {EmptyState} from '../../components/States';
import {useLectures} from '../../hooks/lectures';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {WeekCard} from './components/WeekCard';

const WEEKS_PER_PAGE = 8;

export function LecturesScreen({navigation}: ScreenProps<'Lectures'>): ReactNode {
  const {t} = useTranslation('lectures');
  const isAdmin = belongsTo(useMe().profile, 'admin');
  const [weeksShown, setWeeksShown] = useState(WEEKS_PER_PAGE);
  const add = {label: t('new'), onPress: () => navigation.navigate('LectureForm')};

  function byWeek(lectures: Lecture[]): ReactNode {
    const weeks = Object.entries(groupBy(lectures, ({date}) => weekAround(date).from));
    if (weeks.length === 0) {
      return (
        <EmptyState
          icon={Presentation}
          title={t('empty.title')}
          message={t(isAdmin ? 'empty.forAdmin' : 'empty.forStaff')}
          action={isAdmin ? add : undefined}
        />
      );
    }
    return (
      <>
        {weeks.slice(0, weeksShown).map(([monday, ofWeek]) => (
          <WeekCard key={monday} monday={monday} lectures={ofWeek} editable={isAdmin} />
        ))}
        {weeks.length > weeksShown && (
          <Button
            variant="card"
            label={t('common:showMore')}
            onPress={() => setWeeksShown(weeksShown + WEEKS_PER_PAGE)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('settings:more.Lectures')}
      action={isAdmin && <IconButton icon={Plus} {...add} />}>
      <ServerRead query={useLectures()}>{byWeek}</ServerRead>
    </Screen>
  );
}
