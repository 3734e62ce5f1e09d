import {belongsTo, type ClassSession} from '@plumbline/core';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {PagedRows} from '../../../components/PagedRows';
import {Row} from '../../../components/Row';
import {ServerRead} from '../../../components/ServerRead';
import {EmptyState} from '../../../components/States';
import {useClasses} from '../../../hooks/classes';
import {useMe} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {useClassWords} from '../useClassWords';

export function OpenChip({
  session: {open},
  onGradient,
}: {
  session: ClassSession;
  onGradient?: boolean;
}): ReactNode {
  const {t} = useTranslation('classroom');
  return open ? (
    <Chip onGradient={onGradient} tone="good" icon={Radio} label={t('live')} />
  ) : (
    <Chip onGradient={onGradient} label={t('closed')} />
  );
}

/** The ways into a class, and the classes that the user runs or has joined. */
export function ClassList(): ReactNode {
  const {t} = useTranslation('classroom');
  const navigation = useNavigate();
  const format = useFormat();
  const words = useClassWords();
  const {profile} = useMe();
  const teaches = belongsTo(profile, 'teacher');

  function rowOf(session: ClassSession): ReactNode {
    const {id, instructorId, instructorName, studentCount, createdAt} = session;
    const who = instructorId === profile.id ? t('students', {count: studentCount}) : instructorName;
    return (
      <Row
        key={id}
        icon={GraduationCap}
        title={words.className(session)}
        detail={`${format.day(format.dayOf(createdAt))} · ${who}`}
        trailing={<OpenChip session={session} />}
        onPress={() => navigation.navigate('Class', {classId: id})}
      />
    );
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        {teaches && (
          <Button
            className="flex-1"
            icon={Plus}
            label={t('new.title')}
            onPress={() => navigation.navigate('NewClass')}
          />
        )}
        <Button
          className="flex-1"
          variant={teaches ? 'card' : 'primary'}
          icon={LogIn}
          label={t('join.title')}
          onPress={() => navigation.navigate('JoinClass')}
        />
      </View>
      <ServerRead query={useClasses()}>
        {classes =>
          classes.length === 0 ? (
            <EmptyState
              icon={GraduationCap}
              title={t('empty.title')}
              message={t(teaches ? 'empty.teacher' : 'empty.student')}
            />
          ) : (
            <Card>
              <PagedRows items={classes} renderRow={rowOf} />
            </Card>
          )
        }
      </ServerRead>
    </>
  );
}
