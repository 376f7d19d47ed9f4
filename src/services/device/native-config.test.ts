import Config from 'react-native-config';
import { readNativeConfig } from './native-config';

jest.mock('react-native-config', () => ({}));

test.each([
  'https://api.example.com/',
  'https://API.Example.com',
  'https://api.example.com:443',
])('normalizes API_URL %p', apiUrl => {
  Config.API_URL = apiUrl;
  expect(readNativeConfig(false)).toEqual({
    apiUrl: 'https://api.example.com',
  });
});

test.each([
  undefined,
  '',
  'api.example.com',
  'https://',
  'https://example.com/api',
])('rejects API_URL %p', apiUrl => {
  Config.API_URL = apiUrl;
  expect(() => readNativeConfig(true)).toThrow(
    'API_URL must be an HTTP or HTTPS URL',
  );
});

test('allows HTTP only in a debug build', () => {
  Config.API_URL = 'http://localhost:8080';
  expect(readNativeConfig(true).apiUrl).toBe('http://localhost:8080');
  expect(() => readNativeConfig(false)).toThrow('must use HTTPS');
});
