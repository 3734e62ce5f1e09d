export {progressBetween, type Progress} from './change';
export {previousMeasurements, type DatedMeasurement} from './history';
export * from './trends';
export * from './visits';
