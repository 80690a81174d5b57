/** Bundles the map page, with Leaflet, into one HTML text that may load nothing else. */

import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { build } from 'esbuild';
import { PAGE_SOURCE, ROOT } from './paths';

const bundle = async (entry: string): Promise<string> => {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [join(PAGE_SOURCE, entry)],
    bundle: true,
    minify: true,
    write: false,
    // The app decodes the page with `atob`, which is right only for ASCII.
    charset: 'ascii',
    target: ['safari15', 'chrome90'],
    // Leaflet's stylesheet names pictures for controls that the page does not use.
    loader: { '.png': 'empty' },
  });
  return outputFiles.map(file => file.text.replaceAll('\r\n', '\n')).join('');
};

export const buildPage = async (): Promise<string> => {
  const [script, style] = await Promise.all([
    bundle('main.ts'),
    bundle('page.css'),
  ]);
  const hash = createHash('sha256').update(script).digest('base64');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'sha256-${hash}'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${style}</style>
<body>
<script>${script}</script>
`;
};
