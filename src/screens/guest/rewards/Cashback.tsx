import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CASHBACK_MINIMUM, worthOfPoints } from '@domain/money/points';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { amountIn, FormSheet } from '@/components/FormSheet';
import { byId, PagedRows } from '@/components/Paged';
import { PayoutDetailsRow } from '@/components/PayoutDetailsRow';
import { Row } from '@/components/Row';
import { Pill } from '@/components/Status';
import { Note } from '@/components/Type';
import { useDisplayCurrency, useFormat } from '@/hooks/useFormat';
import { usePages, useRead } from '@/hooks/useOperation';

export function Cashback({ balance }: { balance: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ownCurrency = useDisplayCurrency();
  const paidIn = useRead('getPayoutDetails', {}).data?.masked?.currency ?? ownCurrency;
  const payouts = usePages('listMyCashback', {});
  const [requestId, setRequestId] = useState<string | null>(null);
  const rate = t('rewards.cashbackRate', {
    points: CASHBACK_MINIMUM,
    amount: format.money(worthOfPoints(CASHBACK_MINIMUM, paidIn), paidIn),
  });
  return (
    <Section title={t('rewards.cashback')}>
      <Note>{rate}</Note>
      <PayoutDetailsRow />
      <PagedRows pages={payouts} keyOf={byId} empty={null} skeleton={null}>
        {({ amount, currency, reference, status }) => (
          <Row
            icon="cash"
            title={format.money(amount, currency)}
            detail={reference}
            end={<Pill tone={status === 'paid' ? 'good' : 'waiting'} label={t(`payoutStatuses.${status}`)} />}
          />
        )}
      </PagedRows>
      <Action
        online
        look="tonal"
        label={t('rewards.getCashback')}
        onPress={() => setRequestId(randomUUID())}
      />
      {requestId && (
        <FormSheet
          title={t('rewards.cashback')}
          action={t('rewards.redeem')}
          operation="redeemCashback"
          onClose={() => setRequestId(null)}
          toInput={({ points }) => ({ points: amountIn(points, 0), requestId })}
          fields={{
            points: {
              label: t('rewards.howMany'),
              hint: rate,
              inputMode: 'numeric',
              defaultValue: String(Math.max(balance, CASHBACK_MINIMUM)),
            },
          }}
        />
      )}
    </Section>
  );
}
