import {useState, type ReactNode} from 'react';
import {Row} from '../../../components/Row';
import type {Visit} from '../visits';
import {AttendanceChip} from './AttendanceChip';
import {BookingSheet} from './BookingSheet';
import {MarkButtons} from './MarkButtons';

interface Props extends Visit {
  title: string;
  detail: string;
  leading?: ReactNode;
  /** Whether its day has come, so that the row offers to mark it. */
  isDue: boolean;
}

/** A booking in a card. It opens the booking's sheet. */
export function VisitRow({booking, chart, isDue, ...row}: Props): ReactNode {
  const [opened, setOpened] = useState(false);
  const awaitsMark = isDue && booking.attendance === 'booked';
  return (
    <>
      <Row
        {...row}
        trailing={awaitsMark ? undefined : <AttendanceChip booking={booking} />}
        controls={awaitsMark && <MarkButtons booking={booking} name={row.title} />}
        onPress={() => setOpened(true)}
      />
      {opened && <BookingSheet booking={booking} chart={chart} onClose={() => setOpened(false)} />}
    </>
  );
}
