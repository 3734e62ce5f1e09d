import type {AssessmentBody, Bundle, Chart, Me, ServedBundle} from '@plumbline/core';
import {openJsonStore, type JsonStore, type KeyValueStorage} from './jsonStore';
import type {OutboxEntry} from './outboxEntry';

/** Raise this, and migrate in `openDeviceStore`, whenever a stored shape changes. */
export const STORE_FORMAT = 1;

/** The server's copy of one client, short of the assessments' contents. */
export type StoredChart = Omit<ServedBundle, 'bodies'>;

interface Identity {
  format: number;
  deviceId: string;
}

/** One user's database on the phone. This module alone knows the keys of records and writes. */
export interface DeviceStore {
  deviceId: string;
  /** For the queues that keep keys of their own. */
  json: JsonStore;
  readMe: () => Promise<Me | undefined>;
  writeMe: (me: Me) => Promise<void>;
  readDigest: () => Promise<string | undefined>;
  writeDigest: (digest: string) => Promise<void>;
  readCharts: () => Promise<StoredChart[]>;
  readBodies: (chart: Chart) => Promise<Bundle['bodies']>;
  writeBundles: (bundles: ServedBundle[], replaced: Chart[]) => Promise<void>;
  removeCharts: (charts: Chart[]) => Promise<void>;
  readOutbox: () => Promise<OutboxEntry[]>;
  writeEntries: (entries: OutboxEntry[]) => Promise<void>;
  removeEntries: (entries: OutboxEntry[]) => Promise<void>;
  /** Keeps the outbox, for the user's return. */
  clearServerCopy: () => Promise<void>;
}

const chartKey = ({client}: Chart): string => `client/${client.id}`;
const bodyKey = (assessmentId: string): string => `assessment/${assessmentId}`;
const bodyKeys = ({assessments}: Chart): string[] => assessments.map(({id}) => bodyKey(id));
const entryKey = ({sequence}: OutboxEntry): string =>
  `outbox/${String(sequence).padStart(12, '0')}`;

export async function openDeviceStore(
  storage: KeyValueStorage,
  newId: () => string,
): Promise<DeviceStore> {
  const json = await openJsonStore(storage);
  const readOne = async <T>(key: string): Promise<T | undefined> => (await json.read<T>([key]))[0];

  const stored = await readOne<Identity>('identity');
  const identity = stored ?? {format: STORE_FORMAT, deviceId: newId()};
  if (identity.format > STORE_FORMAT) throw new Error('A newer release wrote this device store');
  if (!stored) await json.write([['identity', identity]]);

  return {
    deviceId: identity.deviceId,
    json,
    readMe: () => readOne('me'),
    writeMe: me => json.write([['me', me]]),
    readDigest: () => readOne('digest'),
    writeDigest: digest => json.write([['digest', digest]]),
    readCharts: () => json.read(json.keysUnder('client/')),
    readBodies: async chart =>
      Object.fromEntries(await json.read<[string, AssessmentBody]>(bodyKeys(chart))),

    writeBundles: async (bundles, replaced) => {
      // A chart follows its bodies, so that an interrupted write never claims the new revision.
      await json.write(
        bundles.flatMap(({bodies, ...chart}): [string, unknown][] => [
          ...Object.entries(bodies).map((entry): [string, unknown] => [bodyKey(entry[0]), entry]),
          [chartKey(chart), chart],
        ]),
      );
      const kept = new Set(bundles.flatMap(bodyKeys));
      await json.remove(replaced.flatMap(bodyKeys).filter(key => !kept.has(key)));
    },

    removeCharts: charts =>
      json.remove(charts.flatMap(chart => [chartKey(chart), ...bodyKeys(chart)])),
    readOutbox: () => json.read(json.keysUnder('outbox/').sort()),
    writeEntries: entries => json.write(entries.map(entry => [entryKey(entry), entry])),
    removeEntries: entries => json.remove(entries.map(entryKey)),
    clearServerCopy: () =>
      json.remove([
        'digest',
        'me',
        ...['client/', 'assessment/', 'cache/'].flatMap(json.keysUnder),
      ]),
  };
}
