/** Set `E2E_APP_URL` and `E2E_API_URL` to test an app and a server that already run. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8090';
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:5059';
export const FAKE_API_URL = 'http://127.0.0.1:5058';
