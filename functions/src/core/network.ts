import { isIPv6 } from 'node:net';

/**
 * What a visitor's rate limits are counted on. Google's front end appends the address that it saw to
 * `X-Forwarded-For`; anything before that may be forged. One IPv6 line can use any address in its /64.
 */
export function networkOf(forwardedFor: string): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  const prefix = groups.slice(0, 4).map((group) => parseInt(group, 16).toString(16));
  return `${prefix.join(':')}::/64`;
}
