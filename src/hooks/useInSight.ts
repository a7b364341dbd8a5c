import { concernsPrivateTrip, type TripLink } from '@domain/accounts/user';
import { useActivity, useSession } from '@/stores/session';

/** Whether something may be shown. Until the profile has come, nothing about a trip may. */
export function useInSight(): (link: TripLink) => boolean {
  const user = useSession((session) => session.user);
  const showPrivate = useActivity((activity) => activity.showPrivate);
  return (link) => user !== null && (showPrivate || !concernsPrivateTrip(user, link));
}

/** For a screen about one trip. The trip that was made private a moment ago stays open, though no list shows it. */
export function useIsHidden(link: TripLink): boolean {
  const atHand = useActivity(({ tripAtHand }) => tripAtHand === link.bookingId);
  return !useInSight()(link) && !atHand;
}
