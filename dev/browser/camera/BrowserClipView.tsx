import type {ClipViewProps} from '@plumbline/app/src/native/camera/parts';
import {noop} from 'es-toolkit';
import {useEffect, useRef, type ReactNode} from 'react';
import {clipFactsOf} from './readCaptured';

export function BrowserClipView({uri, positionMs, playing, ...events}: ClipViewProps): ReactNode {
  const {onLoad, onProgress, onEnd, onError} = events;
  const player = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (player.current && !playing) player.current.currentTime = positionMs / 1000;
  }, [uri, playing, positionMs]);

  useEffect(() => {
    const video = player.current;
    if (!video || !playing) return;
    // It rejects when a pause overtakes it; a clip that cannot play raises `error` as well.
    video.play().catch(noop);
    return () => video.pause();
  }, [playing]);

  useEffect(() => {
    const video = player.current;
    if (!video || !playing) return;
    const timer = setInterval(() => onProgress?.(video.currentTime * 1000), 50);
    return () => clearInterval(timer);
  }, [playing, onProgress]);

  return (
    <video
      ref={player}
      aria-hidden
      src={uri}
      muted
      playsInline
      preload="auto"
      onLoadedData={() => onLoad && void clipFactsOf(uri).then(onLoad, onError)}
      onEnded={onEnd}
      onError={onError}
      style={{position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none'}}
    />
  );
}
