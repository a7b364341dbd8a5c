import {
  button,
  checkoutPath,
  dayButton,
  expect,
  field,
  fillCard,
  functionsUrl,
  see,
  tap,
  test,
  text,
} from './fixtures';

const amountLine = (page, label) =>
  page.getByTestId('amount-line').filter({ visible: true, hasText: label }).first();
const moveClock = (hours) =>
  fetch(`${functionsUrl}/dev/clock`, { method: 'POST', body: new URLSearchParams({ hours }) });

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  const title = timezoneId.startsWith('America')
    ? 'check 4: instant booking confirms'
    : 'the same days are booked from the other side of the date line';
  test(title, async ({ open, cast: { guest, listingId } }) => {
    const year = new Date().getFullYear() + 1;
    const page = await open(guest, { timezoneId });
    const sent = [];
    page.on('request', (request) => sent.push(request.postData()));
    await page.goto(`/stays/${listingId}`);
    await (await dayButton(page, `${year}-06-12`)).click();
    await (await dayButton(page, `${year}-06-15`)).click();
    await tap(page, 'Book now');

    await see(page, '€3.60 goes to LGBTQ+ non-profits');
    await see(page, 'will say only “Travel accommodation”');
    await see(page, `Free cancellation until 5 Jun ${year}, 23:59 (Berlin time)`);
    await fillCard(page);
    await tap(page, 'Pay €356');

    await see(page, 'You’re booked');
    await expect(amountLine(page, '3 nights')).toContainText('€300.00');
    await expect(amountLine(page, 'Service fee')).toContainText('€36.00');
    await expect(amountLine(page, 'Total')).toContainText('€356.00');
    await page.goto('/trips');
    await expect(button(page, /Lilac loft/)).toContainText(new RegExp(`12 Jun – 15 Jun ${year}.*Confirmed`));
    const { items } = await guest.call('listTrips', { group: 'upcoming' });
    expect(items).toMatchObject([
      { status: 'confirmed', checkIn: `${year}-06-12`, subtotal: 30000, serviceFee: 3600, total: 35600 },
    ]);
    expect(sent.join()).not.toMatch(/4242 ?4242|Cardname/);
  });
}

test('check 5: requests expire', async ({ open, world, cast: { host, guest } }) => {
  const listingId = await host.publish({ instantBook: false });
  const page = await open(guest);
  await page.goto(checkoutPath(listingId, world.dates(30)));
  await fillCard(page);
  await tap(page, 'Send request for €356');
  await tap(page, 'View the trip');
  await see(page, 'left to answer');
  const [{ id }] = (await guest.call('listTrips', { group: 'pending' })).items;

  try {
    await moveClock('24');
    await see(page, 'Request expired');
    expect((await world.ctx.ports.payments.lookUp(id)).status).toBe('voided');
    expect((await guest.call('getStay', { listingId })).taken).toEqual([]);
  } finally {
    await moveClock('0');
  }
});

test('check 6: double booking is refused', async ({ open, world, cast: { host, guest, listingId } }) => {
  const pages = [await open(guest), await open(await world.member())];
  for (const page of pages) {
    await page.goto(checkoutPath(listingId, world.dates(30)));
    await fillCard(page);
  }
  await Promise.all(pages.map((page) => tap(page, 'Pay €356')));
  const outcomes = await Promise.all(
    pages.map((page) => text(page, /You’re booked|These dates were just taken\./).textContent()),
  );
  expect(outcomes.sort()).toEqual(['These dates were just taken.', 'You’re booked']);
  expect((await host.call('listHostedStays', { group: 'upcoming' })).items).toHaveLength(1);
});

test('check 8: redemption is capped', async ({ open, world, cast: { guest, listingId } }) => {
  await guest.givePoints(50_000);
  const page = await open(guest);
  await page.goto(checkoutPath(listingId, world.dates(30, 2)));
  await page.getByRole('switch', { name: 'Use my points' }).press('Space');
  await expect(amountLine(page, 'Points discount')).toContainText('-€100.00');
  await fillCard(page);
  await tap(page, 'Pay €144');
  await see(page, 'You’re booked');
  expect(await guest.points()).toBe(40_000);
});

test('a declined card, a changed price and a lost reply each say so, keep the form, and end in one booking', async ({
  open,
  world,
  cast: { host, guest, listingId },
}) => {
  const page = await open(guest);
  await page.goto(checkoutPath(listingId, world.dates(30)));
  await tap(page, 'Pay €356');
  await see(page, 'Check the card number.');
  await fillCard(page, '4000-0000-0000-0002');
  await tap(page, 'Pay €356');
  await see(page, 'The payment was declined');
  await expect(field(page, 'Card number')).toHaveValue('4000 0000 0000 0002');
  expect((await guest.call('getStay', { listingId })).taken).toEqual([]);

  let meanwhile = async (route) => {
    await host.edit(listingId, { nightlyPrice: '110' });
    await host.call('publishListing', { listingId });
    await route.continue();
  };
  await page.route(/api$/, (route) =>
    route.request().postData()?.includes('bookStay') ? meanwhile(route) : route.continue(),
  );
  await fillCard(page);
  await tap(page, 'Pay €356');
  await see(page, 'The total has changed to €389.60.');

  meanwhile = (route) => route.fetch().then(() => route.abort());
  await tap(page, 'Pay €389.60');
  await see(page, 'Trying again won’t charge you twice');
  meanwhile = (route) => route.continue();
  await tap(page, 'Pay €389.60');
  await see(page, 'You’re booked');
  expect((await guest.call('listTrips', { group: 'upcoming' })).items).toHaveLength(1);
});

test('a booking can be made by keyboard alone', async ({ open, cast: { host, guest } }) => {
  await host.publish({
    title: 'Harbour attic',
    city: 'Bergen',
    countryCode: 'NO',
    pin: { lat: 60.39, lng: 5.32 },
  });
  const page = await open(guest);
  async function tabTo(target) {
    await target.waitFor();
    for (
      let presses = 0;
      !(await target.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      expect(presses).toBeLessThan(120);
      await page.keyboard.press('Tab');
    }
  }
  const press = (target) => tabTo(target).then(() => page.keyboard.press('Enter'));
  const type = (label, typed) => tabTo(field(page, label)).then(() => page.keyboard.type(typed));

  await page.goto('/');
  await type('Where to?', 'Bergen, Norway');
  await press(button(page, 'Any dates'));
  for (const name of ['Next month', /day,? 10 /, /day,? 13 /, 'Done', 'Search', /Harbour attic/, 'Book now'])
    await press(button(page, name));
  await type('Card number', '4242424242424242');
  await type('Expiry', `12${String(new Date().getFullYear() + 3).slice(2)}`);
  await type('CVC', '123');
  await type('Name on card', 'G');
  await press(button(page, 'Pay €356'));
  await see(page, 'You’re booked');
});
