import createConfig from './app.config';

function readApiUrl(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig({ config: {} }).extra.apiUrl;
}

afterEach(() => jest.restoreAllMocks());

test.each(['https://api.example.org', 'https://api.example.org/', ' HTTPS://API.example.org\n'])(
  'normalises the release address %j',
  (apiUrl) => {
    expect(readApiUrl({ NODE_ENV: 'production', API_URL: apiUrl })).toBe('https://api.example.org');
  },
);

test.each([undefined, 'http://api.example.org', 'api.example.org'])(
  'rejects the release address %j',
  (apiUrl) => {
    expect(() => readApiUrl({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow(
      'API_URL must be an https:// URL',
    );
  },
);

test('needs no address outside a release build', () => {
  expect(readApiUrl({ NODE_ENV: 'development' })).toBeUndefined();
});
