import { useTranslation } from 'react-i18next';
import { isRefusal, Refusal } from '@domain/errors';
import { limits } from '@domain/limits';
import type { Quote } from '@domain/money/quote';
import { useFormat } from './useFormat';

export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (error) => {
    const { code, facts } = isRefusal(error) ? error : new Refusal('unexpected');
    const { date, quote, limit, minimum } = facts as {
      date?: string;
      quote?: Quote;
      limit?: number;
      minimum?: number;
    };
    if (code === 'invalid_input' && limit) return t('form.overLimit', { limit: format.number(limit) });
    if (code === 'invalid_input' && facts.field === 'email') return t('form.badEmail');
    return t(`errors.${code}`, {
      ...limits,
      ...facts,
      date: date && format.date(date),
      total: quote && format.money(quote.total, quote.currency),
      minimum: minimum && format.number(minimum),
    });
  };
}
