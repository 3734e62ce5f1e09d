import type {WebPageParts} from '@plumbline/app/src/native/webPage/parts';
import {BrowserWebPage} from './BrowserWebPage';

export const browserWebPageParts: WebPageParts = {WebPage: BrowserWebPage};
