import {transformSync} from '@babel/core';
import inlineBackendUrl from '../../scripts/inlineBackendUrl';

const compileUrl = (backendUrl, envName, platform = 'ios') => {
  jest.replaceProperty(process, 'env', {BACKEND_URL: backendUrl});
  const {code} = transformSync('url = process.env.BACKEND_URL', {
    configFile: false,
    envName,
    caller: {name: 'metro', platform},
    plugins: [inlineBackendUrl],
  });
  return code.match(/"(.*)"/)[1];
};

afterEach(() => jest.restoreAllMocks());

it('inlines an https address in a release bundle', () => {
  expect(compileUrl('https://api.example/v1', 'production')).toBe(
    'https://api.example/v1',
  );
});

it.each([
  undefined,
  '',
  'http://api.example',
  'api.example',
  'https://',
  'https://user:secret@api.example',
  'https://api.example?key=1',
])('fails a release bundle when BACKEND_URL is %p', backendUrl => {
  expect(() => compileUrl(backendUrl, 'production')).toThrow(
    'A release bundle requires BACKEND_URL to be an https:// address',
  );
});

it.each([
  ['ios', 'http://localhost:8787'],
  ['android', 'http://10.0.2.2:8787'],
])('defaults a debug bundle for %s to %s', (platform, expected) => {
  expect(compileUrl(undefined, 'development', platform)).toBe(expected);
});

it('accepts an http address in a debug bundle', () => {
  expect(compileUrl('http://localhost:9000', 'development')).toBe(
    'http://localhost:9000',
  );
});
