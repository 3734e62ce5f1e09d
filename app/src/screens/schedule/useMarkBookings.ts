import type {Attendance, Booking, Change} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toast';
import {useSave} from '../../hooks/clients';

function marking({id, attendance}: Pick<Booking, 'id' | 'attendance'>): Change {
  return {op: 'patch', resource: 'bookings', id, fields: {attendance}};
}

/** Marks some of one client's bookings, and offers Undo. */
export function useMarkBookings(
  clientId: string,
): (attendance: Attendance, ...bookings: Booking[]) => Promise<void> {
  const {t} = useTranslation('schedule');
  const save = useSave();
  return async (attendance, ...bookings) => {
    if (!(await save(clientId, ...bookings.map(({id}) => marking({id, attendance}))))) return;
    showToast(t(`marked.${attendance}`, {count: bookings.length}), () =>
      save(clientId, ...bookings.map(marking)),
    );
  };
}
