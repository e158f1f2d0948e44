/** `npm run dev`: starts the server beside Expo. Without a server the app still starts. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';

const POETRY_RUN = ['-C', 'server', 'run', 'python'];

function startServer(): ChildProcess | null {
  const probe = spawnSync('poetry', [...POETRY_RUN, '-c', 'import eulenpfad.factory']);
  if (probe.status !== 0) {
    const fix = probe.error ? 'Install Poetry, then run' : 'Run';
    console.error(`The server's packages are missing. ${fix}: poetry -C server install`);
    return null;
  }
  return spawn('poetry', [...POETRY_RUN, '../dev/server/run.py'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    // Like Expo, the server listens on the local network, so that a phone can reach it.
    env: { HOST: '0.0.0.0', ...process.env },
  });
}

const server = startServer();
// Expo inherits the terminal, which it needs for the QR code and its keyboard commands.
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);

process.on('SIGINT', () => expo.kill('SIGINT'));
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => {
  server?.kill();
  process.exitCode = exitCode ?? 0;
});
