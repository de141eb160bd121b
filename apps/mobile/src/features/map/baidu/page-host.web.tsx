import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';

import type { PageHostProps } from './protocol';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** The frame has no `sandbox`: an opaque origin sends no Referer, which Baidu's key check needs. */
export function PageHost({ ref, html, title, onMessage }: PageHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });

  // A passive effect could run after the page has posted its first message.
  useLayoutEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return <iframe ref={frameRef} title={title} srcDoc={html} style={FRAME_STYLE} />;
}
