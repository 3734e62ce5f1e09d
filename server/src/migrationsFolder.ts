import {fileURLToPath} from 'node:url';

/** One level up both from here and from the compiled `dist/main.js`. */
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
