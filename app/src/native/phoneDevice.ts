import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {phoneCameraParts} from './camera/phoneParts';
import type {Device} from './device';
import {phoneDocumentParts} from './documents/phoneParts';
import {phoneFeedbackParts} from './feedback/phoneParts';
import {phoneFileParts} from './files/phoneParts';
import {phoneMotionParts} from './motion/phoneParts';
import {phoneConnectivity} from './phoneConnectivity';
import {phoneCrashReports} from './phoneCrashReports';
import {PhoneDatePicker} from './phoneDatePicker';
import {createPhoneSecureStore} from './phoneSecureStore';
import {phoneWebPageParts} from './webPage/phoneParts';

export function createPhoneDevice({
  apiUrl,
  sentryDsn,
}: {
  apiUrl: string;
  sentryDsn?: string;
}): Device {
  return {
    reportCrash: phoneCrashReports(sentryDsn),
    secureStore: createPhoneSecureStore(),
    openStorage: createAsyncStorage,
    transport: axios.getAdapter('xhr'),
    watchConnectivity: phoneConnectivity(apiUrl),
    DatePicker: PhoneDatePicker,
    ...phoneMotionParts,
    ...phoneFeedbackParts,
    ...phoneCameraParts,
    ...phoneFileParts,
    ...phoneDocumentParts,
    ...phoneWebPageParts,
  };
}
