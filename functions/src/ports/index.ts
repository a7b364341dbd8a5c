import type { Payments } from './payments';
import type { Mail, Push, Sms } from './senders';

export interface Adapters {
  payments: Payments;
  mail: Mail;
  sms: Sms;
  push: Push;
}

export interface Ports extends Partial<Adapters> {
  /** Read once a call. The system's clock unless given. */
  clock?: () => Promise<Date>;
  /** Fetches a calendar feed. A guarded https fetch unless given. */
  fetchFeed?: (url: string) => Promise<string>;
}
