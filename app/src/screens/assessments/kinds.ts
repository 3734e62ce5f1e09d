import type {AssessmentType} from '@plumbline/core';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Video from 'lucide-react-native/icons/video';

/** The five things to choose from. Both fitness batteries share a screen. */
export const KINDS = {
  posture: {icon: PersonStanding, route: 'PostureCapture'},
  dynamic: {icon: Video, route: 'DynamicCapture'},
  fitness: {icon: HeartPulse, route: 'FitnessEntry'},
  rom: {icon: DraftingCompass, route: 'RomMeasure'},
  special: {icon: Stethoscope, route: 'SpecialTests'},
} as const;

export function kindOf(type: AssessmentType): keyof typeof KINDS {
  return type === 'fitness_general' || type === 'fitness_senior' ? 'fitness' : type;
}
