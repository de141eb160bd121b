import { resolveApiUrl } from '../src/platform/api-url';

test('a missing API URL throws an error that names the variable', () => {
  expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('a trailing slash is removed from the API URL', () => {
  expect(resolveApiUrl('https://freight.example/')).toBe('https://freight.example');
});
