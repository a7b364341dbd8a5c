import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { FormSheet } from '@/components/FormSheet';

export function ReplySheet({ reviewId, onClose }: { reviewId: string; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('reviews.hostReply')}
      action={t('reviews.post')}
      operation="replyToReview"
      onClose={onClose}
      toInput={({ reply }) => ({ reviewId, reply })}
      fields={{
        reply: {
          label: t('reviews.reply'),
          hint: t('reviews.replyOnce'),
          multiline: true,
          limit: limits.review,
        },
      }}
    />
  );
}
