import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import {requiredContext} from '../lib/requiredContext';
import type {KeyValueStorage} from '../sync/jsonStore';
import type {CameraParts} from './camera/parts';
import type {DocumentParts} from './documents/parts';
import type {FeedbackParts} from './feedback/parts';
import type {FileParts} from './files/parts';
import type {MotionParts} from './motion/parts';
import type {WebPageParts} from './webPage/parts';

/** One secret in the platform's keystore. */
export interface SecureStore {
  /** Null when there is none. A rejection means that it could not be read, not that it is gone. */
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Shown while mounted. Values are `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  /** Called once: with the choice, or with null if the picker was dismissed. */
  onClose: (picked: string | null) => void;
}

/** Everything that the app needs from the machine it runs on. An entry point hands one to `App`. */
export interface Device
  extends MotionParts, FeedbackParts, CameraParts, FileParts, DocumentParts, WebPageParts {
  secureStore: SecureStore;
  openStorage: (name: string) => KeyValueStorage;
  transport: AxiosAdapter;
  /** Calls back when the network may have come or gone. The returned function stops it. */
  watchConnectivity: (onChange: () => void) => () => void;
  reportCrash: (error: unknown) => void;
  DatePicker: ComponentType<DatePickerProps>;
}

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
