import { expect, test } from 'vitest';
import { checkFeedAddress } from './address';

test.each([
  [' https://Example.com:443/a.ics?s=1#top\n', 'https://example.com/a.ics?s=1'],
  ['WEBCAL://example.com/a.ics', 'https://example.com/a.ics'],
  ['https://bücher.example/a', 'https://xn--bcher-kva.example/a'],
  ['https://93.184.215.14/a', 'https://93.184.215.14/a'],
  ['https://[2606:2800::1]/a', 'https://[2606:2800::1]/a'],
])('accepts %j', (text, url) => expect(checkFeedAddress(text)).toBe(url));

const privateHosts = `localhost LOCALHOST. app.localhost intranet printer.local db.internal
  127.0.0.1 127.1 2130706433 0x7f000001 0177.0.0.1 ①②⑦.0.0.1 %31%32%37.0.0.1 127.0.0.1. 127.0.0.1.. 0
  10.0.0.1 172.31.0.1 192.168.1.1 169.254.1.1 100.64.0.1 224.0.0.1 255.255.255.255
  [::] [::1] [::ffff:127.0.0.1] [::10.0.0.1] [fe80::1] [fd00::1] [64:ff9b::a00:1] [2002:a00:1::]`.split(
  /\s+/,
);

test.each([
  '',
  'example.com/a.ics',
  'http://example.com/a.ics',
  'file:///a.ics',
  'https://user@example.com/',
  'https://:secret@example.com/',
  'webcal://localhost/a.ics',
  ...privateHosts.map((host) => `https://${host}/a.ics`),
])('refuses %j', (text) => expect(() => checkFeedAddress(text)).toThrow('feed_not_public'));
