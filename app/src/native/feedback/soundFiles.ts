import finish from '../../assets/sounds/finish.wav';
import start from '../../assets/sounds/start.wav';
import tick from '../../assets/sounds/tick.wav';
import type {Sound} from './parts';

export const SOUND_FILES: Record<Sound, number> = {tick, start, finish};
