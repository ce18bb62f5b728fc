import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { copyFile, glob, readFile, writeFile } from 'node:fs/promises';
import { sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

execFileSync('expo', ['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)], {
  stdio: 'inherit',
  shell: process.platform === 'win32',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

// The map runs this in a worker of its own, outside the bundle.
await copyFile(
  new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  'dist/maplibre-gl-worker.mjs',
);

// Every screen's code is kept for offline use, but for the map's, which is large and has no tiles then.
const bundles = await Array.fromAsync(
  glob('_expo/**/*.{js,css}', { cwd: 'dist', exclude: ['**/maplibre-gl-*.js'] }),
);
const kept = ['/', ...bundles.sort().map((file) => `/${file.replaceAll(sep, '/')}`)];
const build = { name: hash('sha1', kept.join()), files: kept };
const worker = await readFile('scripts/service-worker.js', 'utf8');
await writeFile('dist/service-worker.js', `const BUILD = ${JSON.stringify(build)};\n${worker}`);

// Compressed once here, at the best setting, so that the server only has to send files.
const files = await Array.fromAsync(glob('dist/**/*.{html,js,mjs,css,json,svg,ico}'));
await Promise.all(
  files.map(async (file) => {
    const content = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);
