import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';
import type {ClipViewProps} from './parts';

/** iOS reports no end to a seek that had nowhere to go. */
const SEEK_PATIENCE_MS = 400;

export function PhoneClipView({
  uri,
  positionMs,
  playing = false,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: ClipViewProps): ReactNode {
  const player = useRef<VideoRef>(null);
  const soughtMs = useRef<number | null>(null);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [seeking, setSeeking] = useState(false);

  // One seek at a time: a scrub skips to wherever the thumb is once the last one has ended.
  useEffect(() => {
    if (playing || loadedUri !== uri) {
      soughtMs.current = null;
    } else if (!seeking && soughtMs.current !== positionMs) {
      soughtMs.current = positionMs;
      setSeeking(true);
      player.current?.seek(positionMs / 1000, 0);
    }
  }, [playing, loadedUri, uri, seeking, positionMs]);

  useEffect(() => {
    if (!seeking) return;
    const timer = setTimeout(() => setSeeking(false), SEEK_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [seeking]);

  return (
    <Video
      ref={player}
      source={{uri}}
      paused={!playing}
      muted
      disableFocus
      mixWithOthers="mix"
      resizeMode="contain"
      progressUpdateInterval={50}
      onLoad={({naturalSize, duration}) => {
        setLoadedUri(uri);
        onLoad?.({
          width: Math.round(naturalSize?.width ?? 0),
          height: Math.round(naturalSize?.height ?? 0),
          durationMs: Math.round(duration * 1000),
        });
      }}
      onSeek={() => setSeeking(false)}
      onProgress={({currentTime}) => playing && onProgress?.(currentTime * 1000)}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
