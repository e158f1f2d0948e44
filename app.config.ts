import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server's address to app.json. Development uses dev/app.config.ts instead. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { ...config.extra, apiUrl: readApiUrl() } };
}

function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL ?? '';
  // Commands that bundle nothing, such as `expo install`, need no address.
  if (apiUrl === '' && process.env.NODE_ENV !== 'production') {
    return undefined;
  }
  const url = URL.parse(apiUrl);
  if (url?.protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// URL in a release build, received "${apiUrl}"`);
  }
  return url.href.replace(/\/$/, '');
}
