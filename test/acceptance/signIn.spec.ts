import { randomUUID } from 'node:crypto';
import { button, codeSentTo, enterCode, expect, field, see, tap, test } from './fixtures';

const newAddress = () => `${randomUUID()}@porchlight.test`;

test('signing in mid-booking returns to the same stay and dates, and the session survives a restart', async ({
  open,
  world,
  cast,
}) => {
  const page = await open();
  const dates = world.dates(30);
  await page.goto(`/stays/${cast.listingId}?${new URLSearchParams(dates)}`);
  await tap(page, 'Book now');
  await enterCode(page, world, ` ${newAddress().toUpperCase()} `);
  await field(page, 'Chosen name').fill('Juno');
  await tap(page, 'Continue');

  await expect(button(page, 'Pay €356')).toBeVisible();
  expect(page.url()).toContain(`checkIn=${dates.checkIn}`);
  await page.reload();
  await expect(button(page, 'Pay €356')).toBeVisible();
});

test('a wrong code is kept and explained, and five of them end in a signed-out Explore', async ({
  open,
  world,
}) => {
  const [page, email] = [await open(), newAddress()];
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill('not an address');
  await tap(page, 'Send me a code');
  await see(page, 'That doesn’t look like an e-mail address.');
  await field(page, 'E-mail').fill(email);
  await tap(page, 'Send me a code');
  await field(page, 'Six-digit code').waitFor();

  const wrong = (await codeSentTo(world, email)) === '000000' ? '111111' : '000000';
  await field(page, 'Six-digit code').fill(wrong);
  for (let tries = 0; tries < 5; tries += 1) {
    await see(page, 'That isn’t the code we sent.');
    await expect(field(page, 'Six-digit code')).toHaveValue(wrong);
    await Promise.all([page.waitForResponse(/api$/), tap(page, 'Confirm')]);
  }
  await see(page, 'Too many wrong tries.');
  await see(page, 'Popular destinations');
});

test('Google signs in to the account with that address, and a refusal leaves the visitor in Explore', async ({
  open,
  cast,
}) => {
  const page = await open();
  const answerGoogle = async (answer) => {
    await page.goto('/sign-in');
    const [popup] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Continue with Google')]);
    await popup.getByLabel('E-mail').fill(cast.guest.email);
    await popup.getByRole('button', { name: answer }).click({ noWaitAfter: true });
  };
  await answerGoogle('Refuse');
  await see(page, 'Signing in with Google didn’t go through.');
  await see(page, 'Popular destinations');

  await answerGoogle('Allow');
  await see(page, 'Popular destinations');
  await page.goto('/profile');
  await see(page, 'Gus');
});
