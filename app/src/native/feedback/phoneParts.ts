import type {FeedbackParts} from './parts';

// SEAM
export const phoneFeedbackParts = {} as FeedbackParts;
