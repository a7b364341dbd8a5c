import { useState } from 'react';
import { payoutStatuses, type Payout } from '@domain/rewards/records';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Line } from '@/components/Flex';
import { Empty } from '@/components/Loaded';
import { OptionRow } from '@/components/OptionRow';
import { byId, PagedRows } from '@/components/Paged';
import { Row } from '@/components/Row';
import { ErrorNote } from '@/components/Status';
import { Screen } from '@/components/layouts/Screen';
import { saveFile } from '@/device/files';
import { useFormat } from '@/hooks/useFormat';
import { act, useAct, usePages } from '@/hooks/useOperation';
import { flash } from '@/utils/flash';
import { useDeskText } from '../locales';

const MOST_AT_ONCE = 200;

export function PayoutsScreen() {
  const t = useDeskText();
  const format = useFormat();
  const [status, setStatus] = useState<Payout['status']>('due');
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [confirming, setConfirming] = useState(false);
  const pages = usePages('listPayouts', { status });
  const payoutIds = (pages.data ?? [])
    .map(byId)
    .filter((id) => !leftOut.includes(id))
    .slice(0, MOST_AT_ONCE);

  const exporting = useAct('exportPayouts', async ({ csv, skipped }) => {
    await saveFile('payouts.csv', 'text/csv', csv);
    if (skipped) flash(t('payouts.skipped', { skipped }), 'danger');
  });
  const footer = status !== 'paid' && payoutIds.length > 0 && (
    <>
      <ErrorNote error={exporting.error} />
      <Line>
        <Action
          grow
          online
          look={status === 'due' ? 'filled' : 'outlined'}
          icon="download"
          label={status === 'due' ? t('payouts.export') : t('payouts.exportAgain')}
          busy={exporting.busy}
          onPress={() => exporting.run({ payoutIds })}
        />
        {status === 'exported' && (
          <Action grow online label={t('payouts.markPaid')} onPress={() => setConfirming(true)} />
        )}
      </Line>
    </>
  );

  return (
    <Screen title={t('payouts.title')} footer={footer}>
      <Choice
        fill
        label={t('payouts.title')}
        options={payoutStatuses}
        labelOf={(option) => t(`payoutStages.${option}`)}
        value={status}
        onChange={setStatus}
      />
      <Card>
        <PagedRows pages={pages} keyOf={byId} empty={<Empty icon="bank-check" title={t('payouts.none')} />}>
          {({ id, amount, currency, kind, reference, createdAt }) => {
            const row = {
              title: format.money(amount, currency, true),
              detail: [t(`payoutKinds.${kind}`), reference, format.moment(createdAt)].join(' · '),
            };
            return status === 'paid' ? (
              <Row {...row} />
            ) : (
              <OptionRow
                {...row}
                role="checkbox"
                checked={payoutIds.includes(id)}
                onPress={() =>
                  setLeftOut(
                    payoutIds.includes(id) ? [...leftOut, id] : leftOut.filter((other) => other !== id),
                  )
                }
              />
            );
          }}
        </PagedRows>
      </Card>
      {confirming && (
        <ConfirmSheet
          title={t('payouts.markPaid')}
          text={t('payouts.sure', { count: payoutIds.length })}
          action={t('action.confirm')}
          onConfirm={() => act('markPayoutsPaid', { payoutIds })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
