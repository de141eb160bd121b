/** Prints `page.json`: the Baidu map page, with `page-script.ts` compiled into it. */
import { readFileSync } from 'node:fs';

import typescript from 'typescript';

const SCRIPT_URL = new URL('../src/features/map/baidu/page-script.ts', import.meta.url);

const { outputText } = typescript.transpileModule(readFileSync(SCRIPT_URL, 'utf8'), {
  compilerOptions: {
    // Android phones without Google Play can have a WebView that is years old.
    target: typescript.ScriptTarget.ES2017,
    module: typescript.ModuleKind.ES2015,
    newLine: typescript.NewLineKind.LineFeed,
    removeComments: true,
  },
});

const html = `<!doctype html>
<html lang="zh">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="origin">
<title>百度地图</title>
<style>html, body, #map { height: 100%; margin: 0; overflow: hidden; touch-action: none }</style>
<div id="map"></div>
<script type="module">${outputText.replaceAll(/^ +/gm, '')}</script>
</html>`;

console.log(JSON.stringify({ path: '/map.html', html }, null, 2));
