/** `npm run dev`: starts the server beside Expo. Without a server the app still starts. */
import { type ChildProcess, spawn, type SpawnOptions, spawnSync } from 'node:child_process';

const POETRY_RUN = ['-C', 'server', 'run', 'python'];
const FAKE_SERVER_FLAG = '--fake-server';
const SERVER_OPTIONS: SpawnOptions = {
  stdio: ['ignore', 'inherit', 'inherit'],
  // Like Expo, the server listens on the local network, so that a phone can reach it.
  env: { HOST: '0.0.0.0', ...process.env },
};

function startServer(): ChildProcess | null {
  const probe = spawnSync('poetry', [...POETRY_RUN, '-c', 'import eulenpfad.factory']);
  if (probe.status !== 0) {
    const advice = probe.error ? 'Install Poetry, then run' : 'Run';
    console.error(`The server's packages are missing. ${advice}: poetry -C server install`);
    return null;
  }
  return spawn('poetry', [...POETRY_RUN, '../dev/server/run.py'], SERVER_OPTIONS);
}

function startFakeServer(): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', 'dev/fakeServer/listen.ts'], SERVER_OPTIONS);
}

const server = process.argv.includes(FAKE_SERVER_FLAG) ? startFakeServer() : startServer();
const expoArguments = process.argv.slice(2).filter((argument) => argument !== FAKE_SERVER_FLAG);
// Expo inherits the terminal, which it needs for the QR code and its keyboard commands.
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', ...expoArguments],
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
