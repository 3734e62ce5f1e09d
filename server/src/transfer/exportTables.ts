import {dayIn, majorAmount, timeIn, type ExportTable} from '@plumbline/core';
import {eq, inArray, type SQL} from 'drizzle-orm';
import {chunk, groupBy} from 'es-toolkit';
import type {Queryable} from '../db/database';
import {assessments, bookings, clients, injuries, measurements, payments} from '../records/tables';
import type {CsvQuery, CsvRow} from './csv';

const CLIENTS_PER_BATCH = 250;

export interface ExportRequest extends CsvQuery {
  db: Queryable;
  /** Which clients. */
  scope: SQL | undefined;
  timeZone: string;
}

interface Layout extends Record<ExportRequest['language'], string> {
  /** Each row is its client's id, and then the cells under the headings. */
  rows: (request: ExportRequest, clientIds: string[]) => Promise<[string, ...CsvRow][]>;
}

/** Every table opens with these. The import knows the headings of `clients`, so that file can be read back. */
const WHOSE = {en: 'Name,Birth date', ko: '이름,생년월일'};

const LAYOUTS: Record<ExportTable, Layout> = {
  clients: {
    en: 'Sex,Phone,First registered,Guardian,Chart notes,Sessions left',
    ko: '성별,전화번호,최초 등록일,보호자,차트 메모,잔여 세션',
    rows: async ({db}, ids) =>
      (await db.select().from(clients).where(inArray(clients.id, ids))).map(row => [
        row.id,
        row.sex,
        row.phone,
        row.firstRegisteredAt,
        row.guardianName,
        row.chartNotes,
        row.sessionsLeft,
      ]),
  },
  payments: {
    en: 'Date,Amount,Currency,Sessions,Method',
    ko: '결제일,금액,통화,세션 수,결제 수단',
    rows: async ({db}, ids) =>
      (
        await db
          .select()
          .from(payments)
          .where(inArray(payments.clientId, ids))
          .orderBy(payments.date, payments.createdAt)
      ).map(row => [
        row.clientId,
        row.date,
        majorAmount(row),
        row.currency,
        row.sessions,
        row.method,
      ]),
  },
  measurements: {
    en: 'Date,Assessment,Status,Measurement,Side,Value,Unit,Normal from,Normal to,Grade',
    ko: '평가일,평가 종류,상태,측정 항목,좌우,값,단위,정상 하한,정상 상한,등급',
    rows: async ({db}, ids) => {
      const {clientId, date, type, status} = assessments;
      const {key, value, unit, normLow, normHigh, grade} = measurements;
      const rows = await db
        .select({clientId, date, type, status, key, value, unit, normLow, normHigh, grade})
        .from(measurements)
        .innerJoin(assessments, eq(assessments.id, measurements.assessmentId))
        .where(inArray(clientId, ids))
        .orderBy(date, assessments.createdAt, assessments.id, key);
      return rows.map(row => {
        const [name = '', side = null] = row.key.split(/\.(?=[LR]$)/);
        return [
          row.clientId,
          row.date,
          row.type,
          row.status,
          name,
          side,
          row.value,
          row.unit,
          row.normLow,
          row.normHigh,
          row.grade,
        ];
      });
    },
  },
  bookings: {
    en: 'Date,Time,Minutes,Attendance',
    ko: '날짜,시간,수업 시간(분),출석',
    rows: async ({db, timeZone}, ids) =>
      (
        await db
          .select()
          .from(bookings)
          .where(inArray(bookings.clientId, ids))
          .orderBy(bookings.start)
      ).map(({clientId, start, durationMin, attendance}) => [
        clientId,
        dayIn(start, timeZone),
        timeIn(start, timeZone),
        durationMin,
        attendance,
      ]),
  },
  injuries: {
    en: 'Region,Side,Onset,Recovered,Notes',
    ko: '부위,좌우,발생일,회복일,메모',
    rows: async ({db}, ids) =>
      (
        await db
          .select()
          .from(injuries)
          .where(inArray(injuries.clientId, ids))
          .orderBy(injuries.onset)
      ).map(row => [row.clientId, row.region, row.side, row.onset, row.recovered, row.notes]),
  },
};

/** A table's headings and then its rows in name order, a batch of clients at a time. */
export async function* exportRows(
  table: ExportTable,
  request: ExportRequest,
): AsyncGenerator<CsvRow[]> {
  const {db, scope, language} = request;
  const layout = LAYOUTS[table];
  const people = await db
    .select({id: clients.id, name: clients.name, birthDate: clients.birthDate})
    .from(clients)
    .where(scope)
    .orderBy(clients.name, clients.id);
  yield [`${WHOSE[language]},${layout[language]}`.split(',')];
  for (const batch of chunk(people, CLIENTS_PER_BATCH)) {
    const ids = batch.map(({id}) => id);
    const byClient = groupBy(await layout.rows(request, ids), ([clientId]) => clientId);
    yield batch.flatMap(({id, name, birthDate}) =>
      (byClient[id] ?? []).map(([, ...cells]) => [name, birthDate, ...cells]),
    );
  }
}
