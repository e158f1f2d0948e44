/** Set `E2E_APP_URL` and `E2E_API_URL` to test an app and a server that already run. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8090';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:5059';
export const FAKE_API_URL = 'http://127.0.0.1:5058';

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/eulenpfad_dev',
);
// A server that the tests start gets its own database.
if (!process.env.E2E_API_URL) databaseUrl.pathname = '/eulenpfad_e2e';
export const DATABASE_URL = databaseUrl.href;
