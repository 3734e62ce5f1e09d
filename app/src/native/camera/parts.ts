import type {ComponentType, Ref} from 'react';
import type {CapturedFile} from '../files/parts';

export type CameraAccess = 'granted' | 'denied';

export interface ViewfinderHandle {
  takePhoto: () => Promise<CapturedFile>;
}

/** The live picture of the rear camera. It fills its parent, which should be 3:4. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface ClipFacts {
  /** As shown, upright. Both are 0 if the player cannot tell. */
  width: number;
  height: number;
  durationMs: number;
}

/** A silent clip with no controls, fitted into its parent. */
export interface ClipViewProps {
  uri: string;
  /** The moment that is shown while it is not playing. */
  positionMs: number;
  playing?: boolean;
  onLoad?: (facts: ClipFacts) => void;
  /** Called while it plays. */
  onProgress?: (positionMs: number) => void;
  onEnd?: () => void;
  onError?: () => void;
}

/** Taking and importing give null or nothing when cancelled, and reject with a `CaptureFailure`. */
export interface CameraParts {
  /** Never shows the system's question. */
  checkCamera: () => Promise<CameraAccess>;
  /** Shows the system's question if it has not been answered for good. */
  requestCamera: () => Promise<CameraAccess>;
  /** Calls back when access may have changed, as on a return from Settings. The result stops it. */
  watchCamera: (onChange: () => void) => () => void;
  openSettings: () => Promise<void>;
  /** With the phone's own camera app. */
  takePhoto: () => Promise<CapturedFile | null>;
  recordClip: (maxSeconds: number) => Promise<CapturedFile | null>;
  importPhotos: (most: number) => Promise<CapturedFile[]>;
  importClip: () => Promise<CapturedFile | null>;
  Viewfinder: ComponentType<ViewfinderProps>;
  ClipView: ComponentType<ClipViewProps>;
}

export class CaptureFailure extends Error {
  readonly reason: 'denied' | 'noCamera' | 'unreadable';

  constructor(reason: CaptureFailure['reason']) {
    super(`Nothing was captured: ${reason}`);
    this.reason = reason;
  }
}
