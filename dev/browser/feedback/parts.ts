import type {FeedbackParts} from '@plumbline/app/src/native/feedback/parts';

// SEAM
export const browserFeedbackParts = {} as FeedbackParts;
