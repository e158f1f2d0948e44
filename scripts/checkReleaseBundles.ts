/** Exports the production app for iOS and Android and checks that it holds no development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(content|dev|e2e|scripts|test)\//;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...platformOptions],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        API_URL: 'https://api.example.org',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(`The paths in ${bundlePath}.map are not relative to the project root`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${forbiddenSources.join(', ')}`,
    );
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB, no development code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
