import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { editorSteps } from '@domain/listings/draft';
import { logins } from '../../dev/logins';
import { brokenTextOn } from './brokenText';
import { backstage, consoleUrl, expect, see, tap, test } from './fixtures';

const CONTROLS =
  'button, input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]';

// The themes differ in nothing but their colours.
const rulesByTheme = {
  dark: { type: 'rule', values: ['color-contrast', 'link-in-text-block'] },
  light: { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] },
};

async function faultsOn(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const faults = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
    );
  for (const [colorScheme, runOnly] of Object.entries(rulesByTheme)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('main').locator('..')).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(28, 27, 31)' : 'rgb(255, 251, 254)',
    );
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ['violations'], runOnly })
      .analyze();
    faults.push(
      ...violations.map(
        ({ id, nodes }) =>
          `${colorScheme} ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
  }
  return faults;
}

/** Each screen is `route: [page, path, words to wait for, ...buttons that open a sheet]`, and every route must have one. */
async function audit(folder, screens) {
  const routes = readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => file.slice(0, -4));
  expect(Object.keys(screens)).toEqual(expect.arrayContaining(routes));
  for (const [name, [page, path, words, ...sheets]] of Object.entries(screens)) {
    await page.goto(path);
    await see(page, words);
    expect.soft(await faultsOn(page), name).toEqual([]);
    const size = page.viewportSize();
    await page.setViewportSize({ width: 320, height: 568 });
    await expect.poll(() => brokenTextOn(page), `${name} at 320`).toEqual([]);
    await page.setViewportSize(size);
    for (const sheet of sheets) {
      await tap(page, sheet);
      await expect(page.getByRole('dialog')).toBeVisible();
      expect.soft(await faultsOn(page), `${name}, ${sheet}`).toEqual([]);
      await page.keyboard.press('Escape');
    }
  }
}

async function seededTrip({ ctx }) {
  const uid = await backstage.accountIdOf(ctx, logins.guest.email);
  const call = (operation, input) => backstage.callAs(ctx, uid, operation, input);
  return {
    uid,
    call,
    id: (await call('listTrips', { group: 'upcoming' })).items[0].id,
    pastId: (await call('listTrips', { group: 'past' })).items[0].id,
  };
}

test.describe.configure({ timeout: 420_000 });

test('no screen of the app breaks WCAG 2.2 AA, in either theme', async ({ open, world }) => {
  const { id, pastId } = await seededTrip(world);
  const [visitor, guest, host] = [await open(), await open(logins.guest), await open(logins.host)];
  const [dates, lisbon] = [
    new URLSearchParams(world.dates(90)),
    '/search?lat=38.72&lng=-9.14&km=20&place=Lisbon',
  ];
  const screens = {
    index: [visitor, '/', 'Popular destinations', 'Any dates', 'Account'],
    search: [visitor, lisbon, 'a night', 'Filters', /^Sort by/],
    map: [visitor, `${lisbon}&view=map`, /^\d+$/],
    'sign-in': [visitor, '/sign-in', 'Welcome'],
    'stays/[id]/index': [visitor, `/stays/marta-flat?${dates}`, 'Marta thought of everything.'],
    'profile/visibility': [visitor, '/profile/visibility', 'What we can’t hide'],
    '[...unknown]': [visitor, '/no/such/page', 'There’s nothing at this link'],
    'stays/[id]/checkout': [guest, `/stays/marta-room/checkout?${dates}`, 'Use my points'],
    saved: [guest, '/saved', 'a night'],
    'trips/index': [guest, '/trips', 'Confirmed'],
    'trips/[id]/index': [guest, `/trips/${id}`, 'Billing details', 'Cancel the stay', 'Get help'],
    'past trip': [guest, `/trips/${pastId}`, 'Completed', 'Write a review'],
    'trips/[id]/confirmation': [guest, `/trips/${id}/confirmation`, 'You’re booked'],
    'invoices/[id]': [guest, `/invoices/${id}`, 'Save or share'],
    rewards: [guest, '/rewards', 'Your stays', /^Payout details/],
    'inbox/index': [guest, '/inbox', 'Marta'],
    'inbox/[id]': [guest, `/inbox/${id}`, 'porch light', 'Options'],
    notices: [guest, '/notices', 'Your stay is confirmed'],
    'profile/index': [guest, '/profile', 'Robin', 'Edit profile'],
    'profile/privacy': [guest, '/profile/privacy', 'App lock'],
    'profile/notifications': [guest, '/profile/notifications', 'lock screen'],
    'profile/delete': [guest, '/profile/delete', 'Confirmed'],
    'host/index': [host, '/host', 'Occupancy'],
    'host/listings/index': [host, '/host/listings', 'Live', /^Tiled flat/],
    'host/listings/[id]/index': [host, '/host/listings/marta-flat', 'Draft saved', 'What guests will see'],
    ...Object.fromEntries(
      editorSteps
        .slice(1, -1)
        .map((step) => [step, [host, `/host/listings/marta-flat?step=${step}`, 'Draft saved']]),
    ),
    'host/listings/[id]/calendar': [host, '/host/listings/marta-flat/calendar', 'Other sites'],
    'host/reservations': [host, '/host/reservations', 'Confirmed'],
    'host/earnings': [host, '/host/earnings', 'Earnings'],
  };
  await audit('app/(main)', screens);
});

test('no screen of the console breaks WCAG 2.2 AA, in either theme', async ({ open, world }) => {
  const { id, uid, call } = await seededTrip(world);
  await call('report', { subject: 'booking', subjectId: id, reason: 'other', details: 'The lamp flickers.' });
  const { threadId } = await call('askSupport', { reason: 'question' });
  const desk = await open(logins.staff, { origin: consoleUrl, viewport: { width: 1280, height: 800 } });
  await audit('console/app/(main)', {
    index: [desk, '/', 'Robin'],
    'tickets/[id]': [desk, `/tickets/${threadId}`, 'company’s name', 'Add a note'],
    'threads/[id]': [desk, `/threads/${id}?guest=${uid}`, 'porch light'],
    'look-up': [desk, '/look-up', 'Find a booking'],
    'accounts/[id]': [desk, `/accounts/${uid}`, 'Robin'],
    'bookings/[id]': [desk, `/bookings/${id}`, 'Timeline', 'Refund'],
    reports: [desk, '/reports', 'The lamp flickers.'],
    payouts: [desk, '/payouts', 'Host’s share'],
    books: [desk, '/books', 'Donations'],
    catalogue: [desk, '/catalogue', 'Marigold Books', 'New offer'],
    audit: [desk, '/audit', 'Booking opened'],
    '[...unknown]': [desk, '/no/such/page', 'There’s nothing at this link'],
  });
});
