import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';

import page from './page.json';
import type { PageHostProps } from './protocol';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/**
 * At the app's origin, Baidu's script could read the session token. An opaque origin would send no
 * Referer, which Baidu's key check needs. So the page needs a second origin.
 */
export function canHostPage(pageOrigin?: string): boolean {
  return new URL(pageOrigin ?? '', location.origin).origin !== location.origin;
}

export function PageHost({ ref, pageOrigin, title, onMessage }: PageHostProps): ReactNode {
  const { href, origin } = new URL(page.path, pageOrigin);
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, origin),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });

  // A passive effect could run after the page has posted its first message.
  useLayoutEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={title}
      src={href}
      sandbox="allow-same-origin allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
