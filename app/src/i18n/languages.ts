/** Each language under its own name, which is the same in every translation. */
export const LANGUAGE_NAMES = {en: 'English', ko: '한국어'} as const;
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
