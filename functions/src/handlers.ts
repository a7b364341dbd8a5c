import type { OperationName } from '@domain/operations';
import * as deletion from './accounts/deletion.handlers';
import * as profile from './accounts/profile.handlers';
import * as signIn from './accounts/signIn.handlers';
import * as bookings from './bookings/handlers';
import * as calendars from './calendars/handlers';
import type { Handler } from './core/callers';
import * as earnings from './earnings/handlers';
import * as invoices from './invoices/handlers';
import * as listings from './listings/handlers';
import * as media from './media/handlers';
import * as messages from './messages/handlers';
import * as places from './places/handlers';
import * as reviews from './reviews/handlers';
import * as rewards from './rewards/handlers';
import * as search from './search/handlers';
import * as catalogue from './support/catalogue.handlers';
import * as desk from './support/desk.handlers';
import * as finance from './support/finance.handlers';
import * as moderation from './support/moderation.handlers';
import * as reports from './support/reports.handlers';
import * as tickets from './support/tickets.handlers';

export const handlers: { [Name in OperationName]: Handler<Name> } = {
  ...signIn,
  ...profile,
  ...deletion,
  ...places,
  ...search,
  ...listings,
  ...media,
  ...calendars,
  ...bookings,
  ...invoices,
  ...reviews,
  ...rewards,
  ...earnings,
  ...messages,
  ...tickets,
  ...desk,
  ...reports,
  ...moderation,
  ...finance,
  ...catalogue,
};
