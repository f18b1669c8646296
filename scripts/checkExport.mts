/** Exports the iOS and Android bundles, and fails if either contains a development file. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|testing|e2e)\//;
// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'expo',
  ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`bundleDirectory=${bundleDirectory} has no source map`);

  const sourceMapPath = join(bundleDirectory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`platform=${platform} bundles ${developmentSources.join(', ')}`);
  }
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}
