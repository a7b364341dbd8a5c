import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import type { Currency } from '@domain/money/currencies';
import { useDisplayCurrency } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useOperation';
import { CurrencySelect } from './CurrencySelect';
import { FormSheet } from './FormSheet';
import { Row } from './Row';

export function PayoutDetailsRow() {
  const { t } = useTranslation();
  const ownCurrency = useDisplayCurrency();
  const masked = useRead('getPayoutDetails', {}).data?.masked;
  const [currency, setCurrency] = useState<Currency | null>(null);
  const detail = masked === null ? t('payout.none') : masked && `${masked.account} · ${masked.currency}`;
  return (
    <>
      <Row
        icon="bank-outline"
        title={t('payout.title')}
        detail={detail}
        onPress={() => setCurrency(masked?.currency ?? ownCurrency)}
      />
      {currency && (
        <FormSheet
          title={t('payout.title')}
          action={t('common.save')}
          operation="setPayoutDetails"
          onClose={() => setCurrency(null)}
          toInput={(typed) => ({ ...typed, currency })}
          fields={{
            holder: { label: t('payout.holder'), hint: t('payout.holderHint'), limit: limits.shortText },
            account: {
              label: t('payout.account'),
              hint: t('payout.accountHint'),
              autoCapitalize: 'characters',
              autoCorrect: false,
            },
          }}
        >
          <CurrencySelect
            title={t('payout.currency')}
            value={currency}

            onChange={setCurrency}
          />
        </FormSheet>
      )}
    </>
  );
}
