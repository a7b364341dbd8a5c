import { onRequest } from 'firebase-functions/https';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { HOUR } from '@domain/dates';
import { jobs } from '@server/background';
import type { Context } from '@server/core/context';
import { PROJECT_ID } from '../addresses';
import { moveClock, resetClock } from '../stand-ins/clock';
import { readOutbox } from '../stand-ins/outbox';
import { runJobs } from './jobs';
import { DevPage, ProviderPage } from './pages';

const HOME = `/${PROJECT_ID}/us-central1/dev`;

/** What Google would send back. The Auth emulator takes plain JSON for an ID token. */
function providerAnswer({
  redirect_uri,
  state = '',
  response_type,
  email,
  refuse,
}: Record<string, string | undefined>): string {
  const idToken = JSON.stringify({ sub: `google-${email}`, email, email_verified: true });
  const wantsCode = response_type === 'code';
  const answer = new URLSearchParams({
    state,
    ...(refuse ? { error: 'access_denied' } : { [wantsCode ? 'code' : 'id_token']: idToken }),
  });
  return `${redirect_uri}${wantsCode ? '?' : '#'}${answer}`;
}

export const devSite = (context: () => Promise<Context>) =>
  onRequest({ cors: true, timeoutSeconds: 540 }, async ({ method, path, query, body }, response) => {
    const ctx = await context();
    const page = (element: ReactElement) => response.send(`<!doctype html>${renderToStaticMarkup(element)}`);
    const goHome = () => response.redirect(303, HOME);
    const routes: Record<string, () => unknown> = {
      'GET /': async () => page(<DevPage home={HOME} now={ctx.now()} outbox={await readOutbox(ctx.db)} />),
      'GET /outbox': async () => response.json(await readOutbox(ctx.db, String(query.to))),
      'POST /clock': async () => {
        const hours = Number(body.hours);
        await (hours ? moveClock(ctx.db, hours * HOUR) : resetClock(ctx.db));
        await runJobs(await context(), { onlyDue: false });
        goHome();
      },
      'POST /tick': () => runJobs(ctx, { onlyDue: true }).then(() => response.end()),
      'POST /jobs': () => runJobs(ctx, { onlyDue: false }).then(goHome),
      'POST /reconcile': () => jobs.reconcile.run(ctx).then(goHome),
      'GET /provider': () => page(<ProviderPage request={query as Record<string, string>} />),
      'POST /provider': () => response.redirect(303, providerAnswer(body)),
      'POST /provider/token': () => response.json({ access_token: 'unused', id_token: body.code }),
    };
    await (routes[`${method} ${path}`] ?? (() => response.sendStatus(404)))();
  });
