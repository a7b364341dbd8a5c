import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Loaded';
import { byId, PagedList } from '@/components/Paged';
import { Screen } from '@/components/layouts/Screen';
import { usePages } from '@/hooks/useOperation';
import { ListingCard } from './ListingCard';
import { NewListingAction } from './NewListingAction';

export function ListingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen fixed title={t('listings.title')} footer={<NewListingAction />}>
      <PagedList
        pages={usePages('listMyListings', {})}
        keyOf={byId}
        empty={<Empty icon="home-heart" title={t('listings.none')} text={t('dashboard.invitation')} />}
      >
        {(listing) => <ListingCard key={listing.id} listing={listing} />}
      </PagedList>
    </Screen>
  );
}
