import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/theme';
import { Line } from '../Flex';
import { Icon } from '../Icon';
import { Label, Note } from '../Type';

export const STARS = [1, 2, 3, 4, 5];

export function Rating({ ratingAvg, reviewCount }: { ratingAvg: number; reviewCount: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  if (reviewCount === 0)
    return (
      <Label firm tone="primary">
        {t('stay.new')}
      </Label>
    );
  return (
    <Line
      gap="xs"
      accessible
      role="img"
      aria-label={t('stay.rated', { rating: format.rating(ratingAvg), count: reviewCount })}
    >
      <Icon name="star" size={16} color={colors.star} />
      <Label firm>{format.rating(ratingAvg)}</Label>
      <Note firm>({format.number(reviewCount)})</Note>
    </Line>
  );
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Line gap="none" accessible role="img" aria-label={t('stay.stars', { count: rating })}>
      {STARS.map((star) => (
        <Icon key={star} name={star <= rating ? 'star' : 'star-outline'} size={16} color={colors.star} />
      ))}
    </Line>
  );
}
