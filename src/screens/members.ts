// The screens and parts that need an account. On the web they are one download, which a visitor is spared.
export { DeletionScreen } from './account/DeletionScreen';
export { NotificationsScreen } from './account/NotificationsScreen';
export { PrivacyScreen } from './account/PrivacyScreen';
export { SavedScreen } from './guest/SavedScreen';
export { CheckoutScreen } from './guest/checkout/CheckoutScreen';
export { RewardsScreen } from './guest/rewards/RewardsScreen';
export { BookingScreen } from './guest/trips/BookingScreen';
export { ConfirmationScreen } from './guest/trips/ConfirmationScreen';
export { InvoiceScreen } from './guest/trips/InvoiceScreen';
export { TripsScreen } from './guest/trips/TripsScreen';
export { DashboardScreen } from './host/dashboard/DashboardScreen';
export { EarningsScreen } from './host/earnings/EarningsScreen';
export { ListingsScreen } from './host/listings/ListingsScreen';
export { ReservationsScreen } from './host/ReservationsScreen';
export { CalendarScreen } from './host/calendar/CalendarScreen';
export { EditorScreen } from './host/editor/EditorScreen';
export { InboxScreen } from './messages/InboxScreen';
export { NoticesScreen } from './messages/NoticesScreen';
export { ThreadScreen } from './messages/ThreadScreen';

export { PayoutDetailsRow } from '@/components/PayoutDetailsRow';
export { ReportSheet } from '@/components/ReportSheet';
export { Identity } from './account/Identity';
export { ReplySheet } from './guest/stay/ReplySheet';
