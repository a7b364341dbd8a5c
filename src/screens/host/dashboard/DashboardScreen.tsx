import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@/components/Card';
import { alongWith, Loaded } from '@/components/Loaded';
import { byId, PagedRows } from '@/components/Paged';
import { Body, Greeting, Note, Title } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { usePages, useRead } from '@/hooks/useOperation';
import { useRoomForAside } from '@/hooks/useWide';
import type { MemberProps } from '@/screens/membersOnly';
import { usePreferences } from '@/stores/preferences';
import { byBookingId, HostedStayCard } from '../HostedStayCard';
import { ListingCard } from '../listings/ListingCard';
import { NewListingAction } from '../listings/NewListingAction';
import { HowHostingWorks } from './HowHostingWorks';
import { Occupancy } from './Occupancy';
import { RequestCard } from './RequestCard';
import { StatTiles } from './StatTiles';
import { YearSoFar } from './YearSoFar';

export function DashboardScreen({ user: { displayName, isHost } }: MemberProps) {
  const { t } = useTranslation();
  const roomy = useRoomForAside();

  const hosting = { enabled: isHost };
  const summary = useRead('getHostSummary', {}, hosting);
  const requests = usePages('listHostedStays', { group: 'pending' }, hosting);
  const upcoming = usePages('listHostedStays', { group: 'upcoming' }, hosting);
  const listings = usePages('listMyListings', {});
  const answer = alongWith(summary, requests, upcoming, listings);
  const skew = requests.lastPage ? Date.parse(requests.lastPage.now) - requests.dataUpdatedAt : 0;
  useEffect(() => void usePreferences.setState({ mode: 'host' }), []);

  const figures = answer.data && (
    <>
      <Occupancy {...answer.data} />
      <YearSoFar />
    </>
  );
  const listingCards = Boolean(listings.data?.length) && (
    <>
      <Title>{t('listings.title')}</Title>
      <PagedRows pages={listings} keyOf={byId} empty={null}>
        {(listing) => <ListingCard listing={listing} />}
      </PagedRows>
    </>
  );

  return (
    <Screen title={t('dashboard.title')} aside={isHost && roomy && <>{figures}</>}>
      <Hero>
        <Greeting>{displayName ? t('dashboard.hello', { name: displayName }) : t('signIn.welcome')}</Greeting>
        <Body quiet>{isHost ? t('dashboard.overview') : t('dashboard.invitation')}</Body>
        {!isHost && <NewListingAction />}
      </Hero>
      {isHost ? (
        <Loaded answer={answer}>
          {(totals) => (
            <>
              <StatTiles {...totals} />
              <Title>{t('requests.title')}</Title>
              <PagedRows pages={requests} keyOf={byBookingId} empty={<Note>{t('requests.none')}</Note>}>
                {(stay) => <RequestCard {...stay} skew={skew} />}
              </PagedRows>
              <Title>{t('dashboard.upcoming')}</Title>
              <PagedRows
                pages={upcoming}
                keyOf={byBookingId}
                empty={<Note>{t('emptyGroups.upcoming')}</Note>}
              >
                {(stay) => <HostedStayCard {...stay} />}
              </PagedRows>
              {!roomy && figures}
              {listingCards}
              <NewListingAction />
            </>
          )}
        </Loaded>
      ) : (
        <Loaded answer={listings}>
          {() => (
            <>
              {listingCards}
              <HowHostingWorks />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
