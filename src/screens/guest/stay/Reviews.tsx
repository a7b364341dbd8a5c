import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { Listing } from '@domain/listings/listing';
import { Action, IconAction } from '@/components/Action';
import { Section } from '@/components/Card';
import { Meter } from '@/components/charts/Meter';
import { Column, Line } from '@/components/Flex';
import { byId, PagedRows } from '@/components/Paged';
import { Avatar } from '@/components/Photo';
import { Callout } from '@/components/Status';
import { STARS, Stars } from '@/components/stay/Rating';
import { Body, Figure, Note, Small, Strong } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { usePages } from '@/hooks/useOperation';
import { memberPart } from '@/screens/membersOnly';

const ReplySheet = memberPart((parts) => parts.ReplySheet);

function Summary({
  listing: { ratingAvg, reviewCount, ratingCounts, welcomeAnswers, welcomeYes },
}: {
  listing: Listing;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Line gap="xl">
        <Column gap="none">
          <Figure>{format.rating(ratingAvg)}</Figure>
          <Note>{t('reviews.count', { count: reviewCount })}</Note>
        </Column>
        <Column gap="none" grow>
          {[...STARS].reverse().map((star) => (
            <Line key={star}>
              <Small firm>{star}</Small>
              <Meter
                label={t('stay.stars', { count: star })}
                share={(ratingCounts[star - 1] ?? 0) / reviewCount}
              />
            </Line>
          ))}
        </Column>
      </Line>
      {welcomeAnswers > 0 && (
        <Callout
          tone="neutral"
          icon="hand-heart-outline"
          text={t('reviews.welcomeShare', { share: format.percent(welcomeYes / welcomeAnswers) })}
        />
      )}
    </>
  );
}

export function Reviews({
  listing,
  isOwn,
  onReport,
}: {
  listing: Listing;
  isOwn: boolean;
  onReport(reviewId: string): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const pages = usePages('listReviews', { listingId: listing.id });
  const [answering, setAnswering] = useState<string | null>(null);
  return (
    <Section title={t('reviews.title')}>
      {listing.reviewCount > 0 && <Summary listing={listing} />}
      <PagedRows pages={pages} keyOf={byId} empty={<Note>{t('reviews.none')}</Note>}>
        {({ id, authorName, rating, stayMonth, text, reply }) => (
          <Column gap="s">
            <Divider />
            <Line gap="m">
              <Avatar size={40} person={{ name: authorName, photoUrl: null }} />
              <Column gap="none" grow>
                <Strong>{authorName || t('reviews.anonymous')}</Strong>
                <Line wrap>
                  <Stars rating={rating} />
                  <Small>{format.month(stayMonth)}</Small>
                </Line>
              </Column>
              <IconAction
                icon="flag-outline"
                label={t('reportSubjects.review')}
                onPress={() => onReport(id)}
              />
            </Line>
            {text ? <Body>{text}</Body> : null}
            {reply ? (
              <Callout tone="neutral" icon="reply-outline" title={t('reviews.hostReply')} text={reply} />
            ) : null}
            {isOwn && !reply && (
              <Action
                look="outlined"
                icon="reply-outline"
                label={t('reviews.reply')}
                onPress={() => setAnswering(id)}
              />
            )}
          </Column>
        )}
      </PagedRows>
      {answering && <ReplySheet reviewId={answering} onClose={() => setAnswering(null)} />}
    </Section>
  );
}
