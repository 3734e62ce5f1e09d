import {addMediaRecord, picture, upload} from '../media/files';
import type {TestUser} from './apiClient';

/** A client with an analysed assessment, a chart photo, a booking, a payment and an injury. */
export async function addFullClient(user: TestUser, fields = {}) {
  const clientId = await user.addClient(fields);
  const assessmentId = await user.add('/assessments', {clientId, type: 'rom', date: '2025-03-01'});
  await user.post(`/assessments/${assessmentId}/analyse`, {
    measurements: [{key: 'knee.extension.L', value: -12, unit: 'deg'}],
  });
  await user.add('/bookings', {
    clientId,
    start: '2025-03-01T23:30:00Z',
    durationMin: 50,
    attendance: 'attended',
  });
  await user.add('/payments', {
    clientId,
    amount: 45_050,
    currency: 'USD',
    date: '2025-03-01',
    sessions: 10,
    method: 'card',
  });
  await user.add('/injuries', {clientId, region: 'knee', side: 'L', onset: '2025-02-20'});
  const mediaId = await addMediaRecord(user, clientId, {width: 60, height: 80});
  const photo = await picture(60, 80).jpeg().toBuffer();
  await upload(user, {id: mediaId, size: photo.length}, photo);
  return {clientId, assessmentId, mediaId};
}
