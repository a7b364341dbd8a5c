import type { TFunction } from 'i18next';
import type { Notice } from './notice';

/** The words that leave the app. They say nothing of a stay unless `withDetail` is set, which only push may do. */
export function outsideText(
  t: TFunction,
  { kind, detail }: Pick<Notice, 'kind' | 'detail'>,
  withDetail: boolean,
): string {
  if (kind === 'staff_alert') return t('notice.staff');
  if (withDetail && detail) return t('notice.detailed', { what: t(`noticeKinds.${kind}`), detail });
  return t(kind === 'message' ? 'notice.message' : 'notice.update');
}
