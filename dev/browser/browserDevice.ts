import type {Device} from '@plumbline/app/src/native/device';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserCameraParts} from './camera/parts';
import {browserDocumentParts} from './documents/parts';
import {browserFeedbackParts} from './feedback/parts';
import {browserFileParts} from './files/parts';
import {browserMotionParts} from './motion/parts';
import {browserTransport, watchBrowserConnectivity} from './network';
import {openBrowserStorage} from './storage';
import {tabSecureStore} from './tabSecureStore';
import {browserWebPageParts} from './webPage/parts';

export const browserDevice: Device = {
  secureStore: tabSecureStore,
  openStorage: openBrowserStorage,
  transport: browserTransport,
  watchConnectivity: watchBrowserConnectivity,
  reportCrash: error => console.error(error),
  DatePicker: BrowserDatePicker,
  ...browserMotionParts,
  ...browserFeedbackParts,
  ...browserCameraParts,
  ...browserFileParts,
  ...browserDocumentParts,
  ...browserWebPageParts,
};
