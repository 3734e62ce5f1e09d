// Import this with `import()` only: the PDF libraries take a while to start.
export {printHandout} from './handout/printHandout';
export type {PrintJob} from './letter';
export {printReport} from './report/printReport';
