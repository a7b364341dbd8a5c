import { BlockList, isIPv4 } from 'node:net';
import { refuse } from '@domain/errors';

function subnets(...ranges: string[]): BlockList {
  const list = new BlockList();
  for (const range of ranges) {
    const [network = '', prefix] = range.split('/');
    list.addSubnet(network, Number(prefix), isIPv4(network) ? 'ipv4' : 'ipv6');
  }
  return list;
}

const reservedIPv4 = subnets(
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.0.2.0/24',
  '192.88.99.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '198.51.100.0/24',
  '203.0.113.0/24',
  '224.0.0.0/3',
);
const globalIPv6 = subnets('2000::/3');
const reservedIPv6 = subnets('2001::/23', '2001:db8::/32', '2002::/16', '3fff::/20');
const PRIVATE_ENDINGS = ['localhost', 'localdomain', 'local', 'internal', 'lan', 'home', 'corp', 'arpa'];

/** `URL` has already rewritten the octal, hexadecimal and short spellings of an IP address. */
function isPublicHost({ hostname }: URL): boolean {
  if (hostname.startsWith('[')) {
    const address = hostname.slice(1, -1);
    return globalIPv6.check(address, 'ipv6') && !reservedIPv6.check(address, 'ipv6');
  }
  if (isIPv4(hostname)) return !reservedIPv4.check(hostname);
  const [ending = '', ...labels] = hostname.split('.').filter(Boolean).reverse();
  return labels.length > 0 && /^[a-z]/.test(ending) && !PRIVATE_ENDINGS.includes(ending);
}

/** The normal form of a feed's address, if it is a public https one. It makes no DNS look-up. */
export function checkFeedAddress(text: string): string {
  const address = text.trim().replace(/^webcals?:\/\//i, 'https://');
  if (!URL.canParse(address)) refuse('feed_not_public');
  const url = new URL(address);
  if (url.protocol !== 'https:' || url.username || url.password || !isPublicHost(url))
    refuse('feed_not_public');
  url.hash = '';
  return url.href;
}
