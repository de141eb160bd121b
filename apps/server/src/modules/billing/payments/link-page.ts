import escape from 'lodash/escape';

import type { FileReply } from '../../../platform/http/routes';

type Translations = Record<'zh' | 'en', string>;

interface LinkPage {
  title: Translations;
  hint: Translations;
  label: Translations;
  url: string;
  /** Follows the link on load. A browser can block that until the user presses it. */
  isAutomatic: boolean;
}

const FOLLOW_LINK_SCRIPT = `<script>addEventListener('load', () => location.assign(document.querySelector('a').href));</script>`;

function renderText({ zh, en }: Translations): string {
  return `${zh} <span lang="en">${en}</span>`;
}

/** A page with one link, between the app and a gateway's checkout. */
export function renderLinkPage({ title, hint, label, url, isAutomatic }: LinkPage): FileReply {
  const content = `<!doctype html>
<html lang="zh-Hans">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="referrer" content="strict-origin" />
  <title>冷链货运 · Cold Chain Freight</title>
  <style>
    html { color: #fff; background: #0a2f5c; font: 17px/1.5 system-ui, sans-serif; }
    main { max-width: 24rem; margin: 20vh auto 0; padding: 1rem; text-align: center; }
    h1 { font-size: 1.5rem; }
    span { display: block; }
    a { display: block; margin-top: 2rem; padding: 0.75rem; border-radius: 0.75rem;
        color: #0a2f5c; background: #fff; font-weight: 600; text-decoration: none; }
  </style>
  <main>
    <h1>${renderText(title)}</h1>
    <p>${renderText(hint)}</p>
    <a href="${escape(url)}">${renderText(label)}</a>
  </main>
  ${isAutomatic ? FOLLOW_LINK_SCRIPT : ''}
</html>`;

  return { contentType: 'text/html; charset=utf-8', content };
}
