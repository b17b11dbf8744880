import path from 'node:path';
import {transformSync} from '@babel/core';
import configure from '../../babel.config';

function inline(envName, setting) {
  jest.replaceProperty(process, 'env', {SANH_SERVER_URL: setting});
  const {plugins} = configure({env: name => name === envName});
  return transformSync('use(process.env.SANH_SERVER_URL)', {
    cwd: path.resolve(__dirname, '../..'),
    configFile: false,
    plugins,
  }).code;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['production', 'https://Sanh.example/', 'https://sanh.example'],
  ['development', 'http://localhost:3000', 'http://localhost:3000'],
])('a %s bundle given %s talks to %s', (envName, setting, inlined) => {
  expect(inline(envName, setting)).toBe(`use("${inlined}");`);
});

test.each([
  undefined,
  'sanh.example',
  'http://sanh.example',
  'https://sanh.example/api',
])('a release given %s does not bundle', setting => {
  expect(() => inline('production', setting)).toThrow(
    "SANH_SERVER_URL must be the server's HTTPS address",
  );
});
