/** The JSON messages between the app and the map page. */
import type { Point } from '@coldchain/domain';
import type { Ref } from 'react';

import type { MapScene } from '../map-view';

/** Sent to the page after its `ready` event, and again on every change. */
export interface PageState {
  apiKey: string;
  pathColor: string;
  scene: MapScene;
}

export type PageEvent =
  /** The page listens for its state. */
  | { type: 'ready' }
  /** The map has drawn its tiles. */
  | { type: 'loaded' }
  | { type: 'error' }
  | { type: 'press'; point: Point };

export interface PageHandle {
  postMessage: (message: string) => void;
}

/** The props of the component that hosts the page: a WebView on phones, an iframe on the web. */
export interface PageHostProps {
  ref: Ref<PageHandle>;
  /** Where a browser loads the page from. Phones do not use it. */
  pageOrigin?: string;
  title: string;
  onMessage: (message: string) => void;
  /** Called if the host itself fails. */
  onError: () => void;
}
