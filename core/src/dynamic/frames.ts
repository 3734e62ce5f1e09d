import {clamp} from 'es-toolkit';

export const DYNAMIC_CLIP_SECONDS = 15;

/** A camera that is asked to stop at 15 s runs on for a moment. */
const OVERRUN_MS = 500;

export function isDynamicClipTooLong(durationMs: number): boolean {
  return durationMs > DYNAMIC_CLIP_SECONDS * 1000 + OVERRUN_MS;
}

// Players do not tell a clip's frame rate, and phones record 30 frames a second unless told otherwise.
const FRAME_MS = 1000 / 30;

export function clipFrameCount(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / FRAME_MS));
}

export function clipFrameAt(positionMs: number, durationMs: number): number {
  return clamp(Math.floor(positionMs / FRAME_MS), 0, clipFrameCount(durationMs) - 1);
}

/** The middle of a frame, where no rounding can show its neighbour instead. */
export function clipFrameTime(frame: number): number {
  return Math.round((frame + 0.5) * FRAME_MS);
}
