import type {WebPageParts} from './parts';
import {PhoneWebPage} from './phoneWebPage';

export const phoneWebPageParts: WebPageParts = {WebPage: PhoneWebPage};
