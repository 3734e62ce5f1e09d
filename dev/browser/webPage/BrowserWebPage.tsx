import type {WebPageProps} from '@plumbline/app/src/native/webPage/parts';
import {useEffect, useState, type ReactNode} from 'react';
import {SAMPLE_LECTURES} from '../../demo/sampleLectures';
import {isCutOff} from '../network';

function samplePageAt(url: string): string | undefined {
  const lecture = SAMPLE_LECTURES.find(sample => sample.url === url);
  return (
    lecture &&
    `<body style="margin: 24px; font: 17px/1.5 sans-serif; color: #17202B">
      <h1 style="font-size: 26px; line-height: 1.2">${lecture.title}</h1>
      <ol style="padding-left: 22px">${lecture.points.map(point => `<li><p>${point}`).join('')}</ol>
      <p style="font-size: 14px; color: #566170">A sample page: model-compiled, not reviewed by a clinician.`
  );
}

/** A frame cannot tell that a site failed or refused to be framed, so only a missing network fails here. */
export function BrowserWebPage({url, title, onLoad, onFail}: WebPageProps): ReactNode {
  const [isOffline] = useState(() => isCutOff() || !navigator.onLine);
  useEffect(() => {
    if (isOffline) onFail();
  }, [isOffline, onFail]);
  if (isOffline) return null;
  const srcDoc = samplePageAt(url);
  return (
    <iframe
      title={title}
      {...(srcDoc ? {srcDoc} : {src: url})}
      sandbox="allow-scripts allow-forms"
      allow="fullscreen"
      referrerPolicy="no-referrer"
      onLoad={() => onLoad(url)}
      style={{flex: 1, border: 0, background: 'white'}}
    />
  );
}
