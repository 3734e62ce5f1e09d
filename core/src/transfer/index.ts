export * from './contract';
export {MAX_ROWS_TO_HEADINGS, knownHeadingCount, type SheetRow} from './headings';
export * from './planImport';
