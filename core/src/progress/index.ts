export {previousMeasurements, type DatedMeasurement} from './history';
