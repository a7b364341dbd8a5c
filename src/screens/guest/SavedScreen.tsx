import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { Action } from '@/components/Action';
import { Line } from '@/components/Flex';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Empty } from '@/components/Loaded';
import { byId, PagedList } from '@/components/Paged';
import { StayCardView } from '@/components/stay/StayCardView';
import { useInSight } from '@/hooks/useInSight';
import { useRead } from '@/hooks/useOperation';
import { useCardColumns } from '@/hooks/useWide';
import { watchSavedStays } from '@/services/profile.service';
import { sizes } from '@/theme';
import { goToTop } from '@/utils/navigation';

export function SavedScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const inSight = useInSight();
  const [start, setStart] = useState(0);
  const [ids, setIds] = useState<string[]>();
  const end = start + limits.page;
  useEffect(() => watchSavedStays(user.id, end + 1, setIds), [user.id, end]);
  const answer = useRead(
    'getStayCards',
    { listingIds: ids?.slice(start, end) ?? [] },
    { enabled: Boolean(ids), placeholderData: keepPreviousData },
  );
  const stays = answer.data?.stays.filter(({ id }) => inSight({ listingId: id }));

  const footer = (
    <Line>
      {start > 0 && (
        <Action grow look="text" label={t('saved.newer')} onPress={() => setStart(start - limits.page)} />
      )}
      {ids && ids.length > end && (
        <Action grow look="text" label={t('saved.older')} onPress={() => setStart(end)} />
      )}
    </Line>
  );
  const empty = (
    <Empty icon="heart-outline" title={t('saved.none')} text={t('saved.noneWhy')}>
      <Action label={t('trips.findStay')} onPress={() => goToTop('/')} />
    </Empty>
  );
  return (
    <Screen fixed title={t('saved.title')} maxWidth={sizes.widePage}>
      <PagedList
        key={start}
        pages={{ ...answer, data: stays }}
        keyOf={byId}
        columns={useCardColumns()}
        empty={empty}
        footer={footer}
      >
        {(card) => <StayCardView knownSaved card={card} />}
      </PagedList>
    </Screen>
  );
}
