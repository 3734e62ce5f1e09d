import {CaptureFailure, type ClipFacts} from '@plumbline/app/src/native/camera/parts';
import type {CapturedFile} from '@plumbline/app/src/native/files/parts';

function nextEvent(video: HTMLVideoElement, name: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, resolve, {once: true});
    video.addEventListener('error', reject, {once: true});
  });
}

export async function clipFactsOf(uri: string): Promise<ClipFacts> {
  const video = Object.assign(document.createElement('video'), {preload: 'metadata', src: uri});
  await nextEvent(video, 'loadedmetadata');
  if (video.duration === Infinity) {
    // A clip that a browser recorded states no length until its end has been sought.
    video.currentTime = Number.MAX_SAFE_INTEGER;
    await nextEvent(video, 'seeked');
  }
  if (video.videoWidth === 0) throw new CaptureFailure('unreadable');
  const durationMs = Math.round(video.duration * 1000);
  return {width: video.videoWidth, height: video.videoHeight, durationMs};
}

/** Sizes are upright, since browsers apply a file's orientation as they decode it. */
export async function readCaptured(blob: Blob, kind: CapturedFile['kind']): Promise<CapturedFile> {
  const uri = URL.createObjectURL(blob);
  try {
    if (kind === 'video') return {uri, kind, ...(await clipFactsOf(uri))};
    const image = Object.assign(new Image(), {src: uri});
    await image.decode();
    return {uri, kind, width: image.naturalWidth, height: image.naturalHeight, durationMs: null};
  } catch {
    URL.revokeObjectURL(uri);
    throw new CaptureFailure('unreadable');
  }
}
