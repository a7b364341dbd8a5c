import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const THIS_FILE = fileURLToPath(import.meta.url);
const pathOf = (relative: string) => join(dirname(THIS_FILE), relative);
const OUTPUT = pathOf('../../assets/generated/pdf-viewer.html');

/** esbuild escapes closing script and style tags, so what it returns is safe to put in a page. */
async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [pathOf(entry)],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    // The oldest browsers that the legacy build of pdf.js supports.
    target: ['chrome103', 'safari16.4'],
  });
  return outputFiles.map(({ text }) => text).join('');
}

const hashSource = (code: string) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`;

/** Writes the app's PDF viewer as one page that needs no other file and may not use the network. */
export async function buildPdfViewer(): Promise<void> {
  const [script, style] = await Promise.all([bundle('page.ts'), bundle('page.css')]);
  const policy = [
    "default-src 'none'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    `script-src ${hashSource(script)}`,
    `style-src ${hashSource(style)}`,
  ].join('; ');
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<title>PDF</title>
<style>${style}</style>
</head>
<body>
<div class="loading"></div>
<script type="module">${script}</script>
</body>
</html>
`;
  await mkdir(dirname(OUTPUT), { recursive: true });
  await writeFile(OUTPUT, html);
}

if (process.argv[1] === THIS_FILE) void buildPdfViewer();
