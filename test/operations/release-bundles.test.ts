import { execFile } from 'node:child_process';
import { glob, mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../support/production.ts';

const sourcesOf = (map) => map.sources ?? map.sections.flatMap((section) => sourcesOf(section.map));

test.for(['android', 'ios', 'web'])(
  'the %s bundle builds, with no stand-in in it',
  { timeout: 900_000 },
  async (platform) => {
    await using folder = await mkdtempDisposable(join(tmpdir(), 'bundle-'));
    const options = ['--platform', platform, '--output-dir', folder.path, '--source-maps'];
    // Hermes ships no compiler for Linux on Arm.
    if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
    await promisify(execFile)('npx', ['expo', 'export', ...options], {
      cwd: join(ROOT, 'app'),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        PUBLIC_URL: 'https://dispatch.example.com',
      },
    });

    const sources = [];
    for await (const map of glob(join(folder.path, '_expo/**/*.map')))
      sources.push(...sourcesOf(JSON.parse(await readFile(map, 'utf8'))));
    const ours = sources.filter((source) => !source.includes('node_modules'));
    expect(ours.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source))).toEqual([]);
    expect(ours.some((source) => source.includes('client/src/tracker/'))).toBe(true);
    expect(ours.some((source) => source.includes('.web.'))).toBe(platform === 'web');
  },
);
