import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hostShareOf } from '@domain/money/quote';
import type { HostSummary } from '@domain/operations/hosting';
import { Countdown, RequestAnswer } from '@/components/booking/RequestAnswer';
import { TripCard } from '@/components/booking/TripCard';
import { Card, Hero, Section } from '@/components/Card';
import { Ring } from '@/components/charts/Ring';
import { Column, Line } from '@/components/Flex';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/Loaded';
import { byId, PagedRows } from '@/components/Paged';
import { PayoutDetailsRow } from '@/components/PayoutDetailsRow';
import { PersonLine } from '@/components/PersonLine';
import { Row } from '@/components/Row';
import { Body, Greeting, Note, Strong, Title } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { usePages, useRead } from '@/hooks/useOperation';
import { usePreferences } from '@/stores/preferences';
import { ListingCard } from './ListingCard';
import { NewListingAction } from './NewListingAction';

function Requests() {
  const { t } = useTranslation();
  const format = useFormat();
  const pages = usePages('listHostedStays', { group: 'pending' });
  const skew = pages.lastPage ? Date.parse(pages.lastPage.now) - pages.dataUpdatedAt : 0;
  return (
    <PagedRows pages={pages} keyOf={({ booking }) => booking.id} empty={<Note>{t('requests.none')}</Note>}>
      {({ booking, guest }) => (
        <Card>
          <Countdown booking={booking} skew={skew} />
          <PersonLine person={guest} part={t('stay.guests', { count: booking.guests })} />
          <Row
            title={booking.stay.title}
            onPress={() => router.push(`/trips/${booking.id}`)}
            detail={`${format.stay(booking)} · ${t('requests.earn', { amount: format.money(hostShareOf(booking), booking.currency) })}`}
          />
          <RequestAnswer booking={booking} />
        </Card>
      )}
    </PagedRows>
  );
}

function Occupancy({ months }: HostSummary) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('dashboard.occupancy')}>
      <Line top>
        {months.map(({ month, occupancy, bookedNights }) => (
          <Column key={month} grow gap="xs">
            <Ring share={occupancy} />
            <Strong centred>{format.month(month)}</Strong>
            <Note centred>{t('dates.nights', { count: bookedNights })}</Note>
          </Column>
        ))}
      </Line>
      <Row icon="chart-bar" title={t('earnings.title')} onPress={() => router.push('/host/earnings')} />
      <PayoutDetailsRow />
    </Section>
  );
}

function Running({ summary }: { summary: HostSummary }) {
  const { t } = useTranslation();
  const upcoming = usePages('listHostedStays', { group: 'upcoming' });
  return (
    <>
      <Title>{t('requests.title')}</Title>
      <Requests />
      <Title>{t('dashboard.upcoming')}</Title>
      <PagedRows
        pages={upcoming}
        keyOf={({ booking }) => booking.id}
        empty={<Note>{t('emptyGroups.upcoming')}</Note>}
      >
        {({ booking, guest }) => (
          <TripCard
            booking={booking}
            guestName={guest.name}
            onPress={() => router.push(`/trips/${booking.id}`)}
          />
        )}
      </PagedRows>
      <Occupancy {...summary} />
    </>
  );
}

export function DashboardScreen({ user: { displayName, isHost } }: MemberProps) {
  const { t } = useTranslation();
  const summary = useRead('getHostSummary', {});
  const listings = usePages('listMyListings', {});
  useEffect(() => void usePreferences.setState({ mode: 'host' }), []);
  const figures = summary.data && [
    t('dashboard.live', { count: summary.data.liveListings }),
    t('dashboard.waiting', { count: summary.data.requests }),
  ];
  return (
    <Screen title={t('dashboard.title')}>
      <Hero>
        <Greeting>{displayName ? t('dashboard.hello', { name: displayName }) : t('signIn.welcome')}</Greeting>
        <Body quiet>{isHost ? (figures?.join(' · ') ?? ' ') : t('dashboard.invitation')}</Body>
        {!isHost && <NewListingAction />}
      </Hero>
      {isHost && <Loaded answer={summary}>{(data) => <Running summary={data} />}</Loaded>}
      {Boolean(listings.data?.length) && <Title>{t('listings.title')}</Title>}
      {(summary.data || !isHost) && (
        <PagedRows pages={listings} keyOf={byId} empty={null}>
          {(listing) => <ListingCard listing={listing} />}
        </PagedRows>
      )}
      {isHost && <NewListingAction />}
    </Screen>
  );
}
