import type {Progress} from '@plumbline/core';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {IconShape} from '../../components/Icon';
import type {Tone} from '../../themes/tones';

/** The arrow follows the client and not the figure: a faster time points up. */
export const PROGRESS_LOOKS: Record<Progress, {tone: Tone; icon?: IconShape}> = {
  better: {tone: 'good', icon: TrendingUp},
  worse: {tone: 'moderate', icon: TrendingDown},
  neither: {tone: 'neutral'},
};
