import { createRequire } from 'node:module';
import { expect, test as base } from '@playwright/test';
import { functionsUrlAt, portOffsets, portsAt, PROJECT_ID } from '../../dev/addresses';
import { storageOfSession } from '../../dev/session';

export { expect };
export const backstage = createRequire(__filename)('../../.cache/backstage.cjs');
export const functionsUrl = functionsUrlAt(portOffsets.test);
export const consoleUrl = `http://127.0.0.1:${portsAt(portOffsets.test).console}`;

// Screens further down the stack stay in the page, hidden.
export const text = (page, words, options = {}) =>
  page.getByText(words, options).filter({ visible: true }).first();
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last();
export const tap = (page, name) => button(page, name).click();
export const choose = (page, role, name) => page.getByRole(role, { name }).last().click();
export const see = (page, words) => expect(text(page, words)).toBeVisible();
export const seeNo = (page, words) => expect(text(page, words)).toHaveCount(0);

export async function codeSentTo(world, address) {
  const bodies = (await backstage.readOutbox(world.ctx.db, address)).map(({ body }) => body);
  return bodies.join().match(/\d{6}/)[0];
}

export async function enterCode(page, world, email) {
  await field(page, 'E-mail').fill(email);
  await tap(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(await codeSentTo(world, email.trim().toLowerCase()));
}

export async function signIn(page, world, { email }, start = '/sign-in') {
  await page.goto(start);
  await enterCode(page, world, email);
  await expect(page.getByRole('heading', { name: /^(Explore|Queue)$/ })).toBeVisible();
}

export async function fillCard(page, number = '4242424242424242') {
  await field(page, 'Card number').fill(number);
  await field(page, 'Expiry').fill(`12${String(new Date().getFullYear() + 3).slice(2)}`);
  await field(page, 'CVC').fill('123');
  await field(page, 'Name on card').fill('Legal Cardname');
}

export const checkoutPath = (listingId, dates) =>
  `/stays/${listingId}/checkout?${new URLSearchParams(dates)}`;

/** Turns the calendar to a day's month and gives that day's button. */
export async function dayButton(scope, date) {
  const inWords = (options) =>
    new Date(date).toLocaleDateString('en-IE', {
      ...options,
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    });
  await button(scope, 'Next month').waitFor();
  while (!(await text(scope, inWords({}), { exact: true }).count())) await tap(scope, 'Next month');
  return button(scope, new RegExp(` ${inWords({ day: 'numeric' })}`));
}

export async function download(page, start) {
  const [file] = await Promise.all([page.waitForEvent('download'), start()]);
  return {
    name: file.suggestedFilename(),
    bytes: Buffer.concat(await (await file.createReadStream()).toArray()),
  };
}

export const browserStorage = async (page) =>
  JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
  ]);

export const test = base.extend({
  world: async ({ browserName: _ }, provide) => provide(await backstage.openWorld({ projectId: PROJECT_ID })),

  /** Opens a browser of its own for a person, or a visitor. An error in its console fails the test. */
  async open({ browser, baseURL, world }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (person = null, { origin = baseURL, ...options } = {}) => {
      const uid = person && (await backstage.accountIdOf(world.ctx, person.email));
      const storageState = uid ? await storageOfSession(world.ctx, uid, origin) : undefined;
      const context = await browser.newContext({ baseURL: origin, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      // Chromium itself reports each refused or unreachable call in this way.
      page.on(
        'console',
        (line) =>
          line.type() === 'error' &&
          !line.text().startsWith('Failed to load resource') &&
          errors.push(line.text()),
      );
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** A host with an instant listing at 100 a night, and a guest. */
  async cast({ world }, provide) {
    const [host, guest] = [await world.member('Hanna'), await world.member('Gus')];
    await provide({ host, guest, listingId: await host.publish() });
  },
});
