import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { accountIdOf } from '@server/accounts/accounts';
import type { Context } from '@server/core/context';
import { portsAt } from './addresses';
import { chromiumLaunch } from './servers/prerequisites';
import { storageOfSession } from './session';

export async function openBrowser(ctx: Context, offset: number) {
  const browser = await chromium.launch(chromiumLaunch());
  return {
    close: () => browser.close(),
    /** A phone-sized page on the app, signed in if an address is given. */
    async phone(email?: string, options: BrowserContextOptions = {}): Promise<Page> {
      const baseURL = `http://127.0.0.1:${portsAt(offset).app}`;
      const uid = email && (await accountIdOf(ctx, email));
      return browser.newPage({
        baseURL,
        storageState: uid ? await storageOfSession(ctx, uid, baseURL) : undefined,
        viewport: { width: 390, height: 844 },
        locale: 'en-IE',
        ...options,
      });
    },
  };
}

export type Phones = Awaited<ReturnType<typeof openBrowser>>;
