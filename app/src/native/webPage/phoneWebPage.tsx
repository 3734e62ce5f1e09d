import {secureUrlOf} from '@plumbline/core';
import type {ReactNode} from 'react';
import {WebView} from 'react-native-webview';
import type {WebPageProps} from './parts';

// iOS also asks about the empty frames that video players start with.
const EMPTY_FRAMES = ['about:blank', 'about:srcdoc'];

const mayLoad = (url: string): boolean => secureUrlOf(url) !== null || EMPTY_FRAMES.includes(url);

/** On Android it is our patch to the library that refuses the camera, the microphone and the file chooser. */
export function PhoneWebPage({url, title, onLoad, onFail}: WebPageProps): ReactNode {
  return (
    <WebView
      source={{uri: url}}
      aria-label={title}
      // The library hands any address outside this list to the system, so `mayLoad` decides instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => mayLoad(request.url)}
      // Android goes ahead unasked when the answer above takes over 250 ms.
      onLoadStart={({nativeEvent}) => mayLoad(nativeEvent.url) || onFail()}
      setSupportMultipleWindows={false}
      incognito
      thirdPartyCookiesEnabled={false}
      mixedContentMode="never"
      allowFileAccess={false}
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onLoad={({nativeEvent}) => onLoad(nativeEvent.url)}
      onError={onFail}
      onHttpError={onFail}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
