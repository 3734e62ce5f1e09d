import {romMovement, romTargetsOf, type RomMovementKey} from '@plumbline/core';
import type {Demo} from '../demo';
import type {StoryClient} from '../story';

/** Left and right, or the one value of a movement without sides. */
type Angles = Partial<Record<RomMovementKey, number[]>>;

function measure(
  client: StoryClient,
  daysAgo: number,
  angles: Angles,
  painful: string[] = [],
): void {
  const values = Object.entries(angles).flatMap(([movement, sides]) =>
    romTargetsOf(romMovement(movement as RomMovementKey)).map(({key}, side) => {
      const value = sides[side] ?? 0;
      return [
        key,
        {value, unit: 'deg', source: 'sensor', mode: 'active', painful: painful.includes(key)},
      ] as const;
    }),
  );
  client.assess({type: 'rom'}, daysAgo, {measurements: Object.fromEntries(values)});
}

export function addRom({cast}: Demo): void {
  const swimmer = (flexion: number, abduction: number, inward: number, ankle: number): Angles => ({
    'shoulder.flexion': [168, flexion],
    'shoulder.abduction': [170, abduction],
    'shoulder.internal_rotation': [66, inward],
    'ankle.dorsiflexion': [ankle, 19],
  });
  measure(cast.minjun, 82, swimmer(104, 122, 41, 14), [
    'shoulder.flexion.R',
    'shoulder.abduction.R',
  ]);
  measure(cast.minjun, 42, swimmer(118, 146, 52, 14), ['shoulder.flexion.R']);
  measure(cast.minjun, 1, swimmer(132, 163, 60, 15));

  measure(
    cast.tomas,
    43,
    {
      'ankle.lunge_dorsiflexion': [24, 42],
      'ankle.plantarflexion': [37, 51],
      'ankle.inversion': [22, 34],
    },
    ['ankle.inversion.L'],
  );
  measure(cast.tomas, 8, {
    'ankle.lunge_dorsiflexion': [30, 43],
    'ankle.plantarflexion': [47, 50],
    'ankle.inversion': [31, 35],
  });

  measure(cast.ana, 116, {
    'neck.flexion': [34],
    'neck.extension': [41],
    'neck.lateral_flexion': [27, 39],
    'neck.rotation': [44, 61],
  });
  measure(cast.ana, 20, {
    'neck.flexion': [44],
    'neck.extension': [46],
    'neck.lateral_flexion': [34, 42],
    'neck.rotation': [57, 63],
  });

  measure(cast.walter, 96, {
    'thoracic.rotation': [19, 26],
    'lumbar.flexion': [33],
    'lumbar.extension': [18],
    'pelvis.hip_internal_rotation': [28, 37],
  });
  measure(cast.priya, 14, {
    'pelvis.hip_extension': [15, 19],
    'pelvis.hip_adduction': [19, 28],
    'knee.flexion': [138, 141],
  });
  measure(cast.jonas, 33, {'elbow.extension': [0, -7], 'wrist.flexion': [76, 58]}, [
    'wrist.flexion.R',
  ]);
  measure(cast.sunja, 27, {'knee.flexion': [112, 104], 'knee.extension': [-4, -12]});
  measure(cast.elliot, 56, {'wrist.flexion': [54, 78], 'wrist.extension': [42, 71]}, [
    'wrist.extension.L',
  ]);
  measure(cast.elliot, 12, {'wrist.flexion': [71, 79], 'wrist.extension': [58, 70]});
}
