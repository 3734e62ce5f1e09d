// What Hermes lacks. i18next needs plural rules, and the PDF's font reader needs more encodings
// than the UTF-8 that Expo's TextDecoder knows.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
  writable: true,
});
