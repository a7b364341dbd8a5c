import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Payments } from '@server/ports/payments';

export interface PaymentsUnderTest {
  payments: Payments;
  /** A new token for the sandbox's card of this kind. */
  tokenFor(card: 'pays' | 'isDeclined' | 'failsAtCapture'): string | Promise<string>;
}

/** What the server relies on in a card processor. Call it from a test file, with an adapter aimed at a sandbox. */
export function paymentsContract(name: string, { payments, tokenFor }: PaymentsUnderTest) {
  async function authorize(card: Parameters<typeof tokenFor>[0] = 'pays', money = {}) {
    const terms = {
      key: randomUUID(),
      amount: 35_600,
      currency: 'EUR',
      descriptor: 'Travel accommodation',
      ...money,
    };
    const charge = { ...terms, method: 'card', token: await tokenFor(card) };
    return { key: terms.key, terms, charge, record: await payments.authorize(charge) };
  }
  const captured = async () => (await payments.capture((await authorize()).key)).key;
  /** An adapter may throw at a call that cannot be made, or answer it with the payment unchanged. */
  const after = (key: string, call: Promise<unknown>) =>
    call.catch(() => {}).then(() => payments.lookUp(key));

  describe(`${name} as a card processor`, () => {
    test.each([
      { amount: 35_600, currency: 'EUR' },
      { amount: 35_297, currency: 'JPY' },
      { amount: 160_000_000, currency: 'IDR' },
    ])('authorises $amount minor units of $currency under the neutral descriptor', async (money) => {
      const { key, terms, record } = await authorize('pays', money);
      expect(record).toEqual({ ...terms, status: 'authorized', refunded: 0 });
      expect(await payments.lookUp(key)).toEqual(record);
    });

    test('knows nothing of a key that it never saw', async () => {
      expect(await payments.lookUp(randomUUID())).toBeNull();
    });

    test('answers a decline with a status, which a better card under the same key does not change', async () => {
      const { charge, record } = await authorize('isDeclined');
      expect(record.status).toBe('failed');
      expect(
        await after(charge.key, payments.authorize({ ...charge, token: await tokenFor('pays') })),
      ).toEqual(record);
    });

    test('captures once, however often and however close together it is asked', async () => {
      const { key, terms, charge } = await authorize();
      const answers = await Promise.all([payments.capture(key), payments.capture(key)]);
      answers.push(await payments.authorize(charge), await payments.lookUp(key));
      expect(answers).toEqual(Array(4).fill({ ...terms, status: 'captured', refunded: 0 }));
    });

    test('leaves nothing reserved when a capture fails', async () => {
      const { key } = await authorize('failsAtCapture');
      expect((await payments.capture(key)).status).toBe('failed');
      expect((await payments.lookUp(key)).status).toBe('failed');
    });

    test('voids for good', async () => {
      const { key, charge } = await authorize();
      for (const call of ['void', 'void', 'capture'])
        expect((await payments[call](key)).status).toBe('voided');
      expect((await payments.authorize(charge)).status).toBe('voided');
    });

    test('answers a void that comes too late with the capture', async () => {
      expect((await payments.void(await captured())).status).toBe('captured');
    });

    test('refunds once for each refund key, and says "refunded" only when nothing is left', async () => {
      const key = await captured();
      for (const [part, amount, status, refunded] of [
        ['first', 5_000, 'captured', 5_000],
        ['first', 5_000, 'captured', 5_000],
        ['rest', 30_600, 'refunded', 35_600],
        ['rest', 30_600, 'refunded', 35_600],
        ['first', 5_000, 'refunded', 35_600],
      ])
        expect(await payments.refund(key, `${key}_${part}`, amount)).toMatchObject({ status, refunded });
    });

    test('refunds no more than was captured', async () => {
      const [paid, { key: reserved }] = [await captured(), await authorize()];
      expect((await after(paid, payments.refund(paid, `${paid}_1`, 35_601))).refunded).toBe(0);
      expect((await after(reserved, payments.refund(reserved, `${reserved}_1`, 1))).refunded).toBe(0);
    });

    test('lists each payment once, as it stands', async () => {
      const key = await captured();
      const listed = [];
      let cursor = null;
      do {
        const { records, next } = await payments.list(cursor);
        listed.push(...records);
        cursor = next;
      } while (cursor);
      expect(listed).toContainEqual(await payments.lookUp(key));
      expect(new Set(listed.map((record) => record.key)).size).toBe(listed.length);
    });
  });
}
