import { router, useLocalSearchParams } from 'expo-router';
import { TripCard } from '@/components/booking/TripCard';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/Loaded';
import { useRead } from '@/hooks/useOperation';
import { useDeskText } from '../locales';
import { AccountPanel } from '../parts/AccountPanel';

export function AccountScreen() {
  const t = useDeskText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('account.title')} parent="/look-up">
      <Loaded answer={useRead('inspectAccount', { userId: id }, { refetchOnWindowFocus: false })}>
        {({ account, bookings }) => (
          <>
            <AccountPanel title={account.isHost ? t('booking.host') : t('booking.guest')} account={account} />
            {bookings.map((booking) => (
              <TripCard
                key={booking.id}
                booking={booking}
                onPress={() => router.push(`/bookings/${booking.id}`)}
              />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
