import { parseApiUrl } from '../../src/adapters/api-url';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://api.example.com:8443/', 'https://api.example.com:8443'],
])('parses %s as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

it.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://example.com/trpc'])(
  'throws an error that names the variable for %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be');
  },
);
