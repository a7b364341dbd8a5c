import { useTranslation } from 'react-i18next';
import type { ThreadRow } from '@domain/operations/messages';

export function useThreadName(thread: ThreadRow | undefined): string {
  const { t } = useTranslation();
  return thread?.kind === 'support' ? t('inbox.support') : thread?.other.name || t('inbox.conversation');
}
