export * from './drawFigure';
export type {Pose} from './pose';
