import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ServerRead} from '../../components/ServerRead';
import {useClassBoard} from '../../hooks/classes';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {OpenChip} from './components/ClassList';
import {InstructorBoard, InstructorDock} from './components/InstructorBoard';
import {MeasureButton} from './components/MeasureButton';
import {StudentBoard, UnsentValues} from './components/StudentBoard';
import {useClassWords} from './useClassWords';

export function ClassScreen({route}: ScreenProps<'Class'>): ReactNode {
  const {t} = useTranslation('classroom');
  const words = useClassWords();
  const query = useClassBoard(route.params.classId);
  const board = query.data;
  // A student can still measure and submit after closing, so that they get the server's answer.
  const [Board, Dock] =
    board?.session.instructorId === useMe().profile.id
      ? [InstructorBoard, InstructorDock]
      : [StudentBoard, MeasureButton];
  // Most polls change nothing, and should not redraw forty rows.
  const content = useMemo(() => board && <Board board={board} />, [Board, board]);

  return (
    <Screen
      title={board ? words.className(board.session) : t('title')}
      action={board && <OpenChip onGradient session={board.session} />}
      dock={board && <Dock board={board} />}>
      <ServerRead query={query}>{() => content}</ServerRead>
      {board && <UnsentValues code={board.session.code} />}
    </Screen>
  );
}
