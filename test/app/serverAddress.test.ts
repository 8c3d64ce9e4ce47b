import { expect, it } from 'vitest';

import { toServerAddress } from '../../src/screens/auth/serverAddress';

it.each([
  [' vault.example.org ', 'https://vault.example.org'],
  ['vault.example.org:8443/custody/', 'https://vault.example.org:8443/custody'],
  ['HTTP://intranet:4000/', 'http://intranet:4000'],
  ['', null],
  ['https://', null],
  ['ftp://vault.example.org', null],
  ['chief@example.org', null],
  ['our server', null],
])('%j is the server address %j', (typed, address) => {
  expect(toServerAddress(typed)).toBe(address);
});
