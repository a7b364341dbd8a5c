import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Context } from '@server/core/context';
import { portsAt } from './addresses';
import { chromiumLaunch } from './servers/prerequisites';
import { readOutbox } from './stand-ins/outbox';

export async function openBrowser(ctx: Context, offset: number) {
  const browser = await chromium.launch(chromiumLaunch());
  return {
    close: () => browser.close(),
    /** A phone-sized page on the app, signed in if an address is given. */
    async phone(email?: string, options: BrowserContextOptions = {}): Promise<Page> {
      const page = await browser.newPage({
        baseURL: `http://127.0.0.1:${portsAt(offset).app}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-IE',
        ...options,
      });
      if (!email) return page;
      await page.goto('/sign-in');
      await page.getByLabel('E-mail').fill(email);
      await page.getByRole('button', { name: 'Send me a code' }).click();
      await page.getByLabel('Six-digit code').waitFor();
      const bodies = (await readOutbox(ctx.db, email)).map(({ body }) => body);
      await page.getByLabel('Six-digit code').fill(bodies.join().match(/\d{6}/)?.[0] ?? '');
      await page.getByText('Popular destinations').waitFor();
      return page;
    },
  };
}

export type Phones = Awaited<ReturnType<typeof openBrowser>>;
