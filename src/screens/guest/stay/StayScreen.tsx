import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cardOf } from '@domain/search/search';
import { Action } from '@/components/Action';
import { isGone, Loaded } from '@/components/Loaded';
import type { Reported } from '@/components/ReportSheet';
import { Skeleton } from '@/components/Skeleton';
import { Screen } from '@/components/layouts/Screen';
import { Heart } from '@/components/stay/Heart';
import { useTappedCard } from '@/components/stay/StayCardView';
import { StayHeading, StayOverview, StaySurroundings } from '@/components/stay/StayDetails';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useRead } from '@/hooks/useOperation';
import { useRoomForAside } from '@/hooks/useWide';
import { memberPart } from '@/screens/membersOnly';
import { ifSignedIn } from '@/utils/navigation';
import { datesIn, guestsIn } from '../search/params';
import { Availability, BookingBar } from './Booker';
import { HostCard } from './HostCard';
import { Reviews } from './Reviews';

const ReportSheet = memberPart((parts) => parts.ReportSheet);

export function StayScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const trip = { dates: datesIn(params), guests: guestsIn(params) };
  // The first frame holds only what the card held, so that a tap is answered at once.
  const painted = useAfterFirstPaint();
  const answer = useRead('getStay', { listingId: params.id }, { enabled: painted });
  const view = useDeferredValue(painted ? answer.data : undefined);
  const tapped = useTappedCard(({ card }) => (card?.id === params.id ? card : null));
  const card = isGone(answer.error) ? null : answer.data ? cardOf(answer.data.listing) : tapped;
  const roomy = useRoomForAside();
  const availability = view && <Availability view={view} {...trip} />;
  const [reported, setReported] = useState<Reported | null>(null);
  const report = (subject: Reported['subject'], subjectId: string) =>
    ifSignedIn(() => setReported({ subject, subjectId }));

  return (
    <Screen
      title={card?.city ?? t('appName')}
      parent="/"
      savedAt={answer.dataUpdatedAt}
      actions={painted && card && <Heart listingId={card.id} />}
      aside={roomy && !isGone(answer.error) && <>{availability}</>}
      footer={painted && card && <BookingBar card={card} view={answer.data} {...trip} />}
    >
      {card && <StayHeading card={card} photos={view?.listing.photos} />}
      <Loaded answer={answer} skeleton={painted && <Skeleton />}>
        {() =>
          view && (
            <>
              <StayOverview listing={view.listing} />
              <HostCard view={view} />
              {!roomy && availability}
              <Reviews listing={view.listing} isOwn={view.isOwn} onReport={(id) => report('review', id)} />
              <StaySurroundings listing={view.listing} />
              {!view.isOwn && (
                <Action
                  look="text"
                  icon="flag-outline"
                  label={t('reportSubjects.listing')}
                  onPress={() => report('listing', params.id)}
                />
              )}
            </>
          )
        }
      </Loaded>
      {reported && <ReportSheet {...reported} onClose={() => setReported(null)} />}
    </Screen>
  );
}
