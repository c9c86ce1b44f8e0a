import { expect, test } from 'vitest';

import { oneTimeLink } from '@unbolt/data/auth/links';

import { connectLink, readArrival } from './arrival';
import { mayCarryPasswords, serverOrigin } from './serverAddress';

test.for([
  'yard.example.com',
  'https://разборка.example/stock',
  'http://localhost:5173',
  'http://10.0.2.2:5173',
  'HTTP://192.168.1.20:3000/',
  'http://[fd00::1]:3000',
  'http://office-pc:3000',
  'http://yard.local',
])('a password may go to %s', typed => {
  expect(mayCarryPasswords(serverOrigin(typed) ?? '')).toBe(true);
});

test.for([
  'http://yard.example.com',
  'http://203.0.113.9',
  'http://3405803785',
  'http://[2001:db8::1]',
  'http://192.168.1.20.example.com',
  'http://192.168.1.20@example.com',
  'http://example.com\\.local',
  'http://example。com',
])('no password goes to %s', typed => {
  expect(mayCarryPasswords(serverOrigin(typed) ?? '')).toBe(false);
});

test('links are read back as they were made, and other codes are not links', () => {
  const serverUrl = 'http://[fd00::1]:3000';
  expect(readArrival(connectLink(serverUrl))).toEqual({ serverUrl });
  expect(readArrival(oneTimeLink(serverUrl, 'join', 'a-1.b'))).toEqual({
    serverUrl,
    link: { purpose: 'join', secret: 'a-1.b' },
  });
  for (const code of [
    'A100',
    `${serverUrl}/stock#top`,
    'unbolt://connect?server=%E0%',
  ]) {
    expect(readArrival(code)).toBeUndefined();
  }
});
