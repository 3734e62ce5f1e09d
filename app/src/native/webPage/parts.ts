import type {ComponentType} from 'react';

export interface WebPageProps {
  /** An https address. */
  url: string;
  title: string;
  /** With the address now shown, which a redirect or a link may have changed. It can follow `onFail`. */
  onLoad: (url: string) => void;
  onFail: () => void;
}

export interface WebPageParts {
  /** Someone else's page, filling its parent. It gets no token, camera, microphone or files. */
  WebPage: ComponentType<WebPageProps>;
}
