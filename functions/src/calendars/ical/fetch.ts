import type { AgentOptions } from 'node:https';
import got from 'got';
import { RequestFilteringHttpsAgent, type RequestFilteringAgentOptions } from 'request-filtering-agent';
import { isRefusal, Refusal } from '@domain/errors';
import { checkFeedAddress } from './address';
import { checkCalendarSize } from './size';

export { checkFeedAddress };

const TIME_LIMIT_MS = 10_000;
const MAX_REDIRECTS = 3;
/** The agent's errors have no code or class of their own. */
const BLOCKED_BY_AGENT = /^DNS lookup .* is not allowed/;
/** The other site isn't told which service its host also lists with. */
const HEADERS = { 'user-agent': 'CalendarSync/1.0', accept: 'text/calendar, */*;q=0.5' };

function refusalFor(error: unknown): Refusal {
  if (isRefusal(error)) return error;
  if (error instanceof Error) {
    if (isRefusal(error.cause)) return error.cause;
    if (BLOCKED_BY_AGENT.test(error.message)) return new Refusal('feed_not_public');
  }
  return new Refusal('feed_unreachable');
}

async function readBody(body: AsyncIterable<Buffer>): Promise<string> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    checkCalendarSize(bytes);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

export function createFeedFetcher(
  agentOptions: AgentOptions & RequestFilteringAgentOptions = {},
  timeLimitMs = TIME_LIMIT_MS,
): (url: string) => Promise<string> {
  return async (url) => {
    const agent = new RequestFilteringHttpsAgent(agentOptions);
    try {
      return await readBody(
        got.stream(checkFeedAddress(url), {
          agent: { https: agent },
          headers: HEADERS,
          maxRedirects: MAX_REDIRECTS,
          // got's own timeouts start again at each redirect.
          signal: AbortSignal.timeout(timeLimitMs),
          hooks: { beforeRedirect: [(next) => void checkFeedAddress(String(next.url))] },
        }),
      );
    } catch (error) {
      throw refusalFor(error);
    } finally {
      // Also hangs up on a redirect whose body never ends.
      agent.destroy();
    }
  };
}

/** Downloads a feed. The address, each redirect and every IP address that they resolve to must be public. */
export const fetchFeed = createFeedFetcher();
