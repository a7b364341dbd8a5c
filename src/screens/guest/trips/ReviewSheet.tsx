import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { IconAction } from '@/components/Action';
import { Choice } from '@/components/Chips';
import { Line } from '@/components/Flex';
import { FormSheet } from '@/components/FormSheet';
import { Note, Strong } from '@/components/Type';
import { STARS } from '@/components/stay/Rating';
import { useColors } from '@/theme';
import { flash } from '@/utils/flash';

export function ReviewSheet({ bookingId, onClose }: { bookingId: string; onClose(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [rating, setRating] = useState(0);
  const [feltWelcome, setFeltWelcome] = useState<boolean | null>(null);
  const answerOf = (answer: boolean | null) =>
    answer === null ? t('reviews.ratherNot') : answer ? t('common.yes') : t('common.no');
  return (
    <FormSheet
      title={t('noticeKinds.review')}
      action={t('reviews.post')}
      operation="writeReview"
      incomplete={rating === 0}
      onClose={onClose}
      onDone={() => flash(t('reviews.thanks'))}
      toInput={(typed) => ({ ...typed, bookingId, rating, feltWelcome })}
      fields={{
        text: { label: t('reviews.text'), multiline: true, limit: limits.review },
        authorName: {
          label: t('reviews.name'),
          hint: t('reviews.nameHint'),
          limit: limits.name,
          autoComplete: 'off',
        },
      }}
    >
      <Line wrap gap="xs">
        {STARS.map((star) => (
          <IconAction
            key={star}
            icon={star <= rating ? 'star' : 'star-outline'}
            color={colors.star}
            size={36}
            label={t('stay.stars', { count: star })}
            onPress={() => setRating(star)}
          />
        ))}
        <Note aria-live="polite">{rating ? t('stay.stars', { count: rating }) : ''}</Note>
      </Line>
      <Strong>{t('reviews.welcomeQuestion')}</Strong>
      <Choice
        fill
        label={t('reviews.welcomeQuestion')}
        options={[true, false, null]}
        labelOf={answerOf}
        value={feltWelcome}
        onChange={setFeltWelcome}
      />
    </FormSheet>
  );
}
