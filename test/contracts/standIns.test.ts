import { randomUUID } from 'node:crypto';
import { readOutbox } from '../../dev/stand-ins/outbox';
import { openWorld } from '../support/world';
import { paymentsContract } from './payments';
import { mailContract, pushContract, smsContract } from './senders';

const { db, ports } = (await openWorld()).ctx;
const tokens = { pays: 'test-ok', isDeclined: 'test-declined', failsAtCapture: 'test-capture-fails' };
const receivedBy = (to) => readOutbox(db, to);
let number = 447_700_900_000;

paymentsContract('the stand-in', { payments: ports.payments, tokenFor: (card) => tokens[card] });
mailContract('the stand-in', {
  sender: ports.mail,
  receivedBy,
  newRecipient: () => `${randomUUID()}@porchlight.test`,
});
smsContract('the stand-in', { sender: ports.sms, receivedBy, newRecipient: () => `+${(number += 1)}` });
pushContract('the stand-in', { sender: ports.push, receivedBy, newRecipient: () => randomUUID() });
