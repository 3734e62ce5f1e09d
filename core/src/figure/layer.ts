import type {Capsule} from './geometry';

/** Named as the theme names them. A figure is always drawn on `tint`. */
export type FigureColour = 'accent' | 'figure' | 'tint' | 'ink' | 'second';

export interface Layer {
  capsules: Capsule[];
  colour: FigureColour;
  opacity: number;
}

export function layer(colour: FigureColour, capsules: Capsule[], opacity = 1): Layer {
  return {capsules, colour, opacity};
}
