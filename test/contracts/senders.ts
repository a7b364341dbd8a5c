import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Mail, Push, Sms } from '@server/ports/senders';

export interface SenderUnderTest<Sender> {
  sender: Sender;
  /** An address, number or device token to which nothing has been sent yet. */
  newRecipient(): string | Promise<string>;
  /** What has reached it, with the fields named as in `send`. */
  receivedBy(to: string): Promise<object[]>;
}

const PATIENTLY = { timeout: 30_000 };

const contractFor =
  <Sender>(role: string, fields: object) =>
  (name: string, { sender, newRecipient, receivedBy }: SenderUnderTest<Sender>) => {
    const messageTo = (to: string, body: string) => ({ key: randomUUID(), to, body, ...fields });
    const bodiesAt = async (to: string) => (await receivedBy(to)).map(({ body }) => body).sort();

    describe(`${name} as ${role}`, () => {
      test('delivers exactly the words that it is given, to that recipient alone', async () => {
        const [to, other] = [await newRecipient(), await newRecipient()];
        const body = 'Código 012345: größer, ça va & <b>佐藤</b>';
        await sender.send(messageTo(to, body));
        await expect.poll(() => receivedBy(to), PATIENTLY).toMatchObject([{ body, ...fields }]);
        expect(await receivedBy(other)).toEqual([]);
      });

      test('delivers once for each key, whether it is repeated at once or later', async () => {
        const to = await newRecipient();
        const repeated = messageTo(to, 'An update');
        await Promise.all([sender.send(repeated), sender.send(repeated)]);
        for (const message of [repeated, messageTo(to, 'An update'), messageTo(to, 'The last')])
          await sender.send(message);
        await expect.poll(() => bodiesAt(to), PATIENTLY).toEqual(['An update', 'An update', 'The last']);
      });
    });
  };

// What the server relies on in each sender. Call one from a test file, with an adapter aimed at a sandbox.
export const mailContract = contractFor<Mail>('a mail sender', { subject: 'Tu código' });
export const smsContract = contractFor<Sms>('an SMS sender', {});
export const pushContract = contractFor<Push>('a push sender', { title: 'Porchlight', path: '/trips/a1' });
