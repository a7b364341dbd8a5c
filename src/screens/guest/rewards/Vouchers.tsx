import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VoucherOffer } from '@domain/rewards/records';
import { CopyAction } from '@/components/CopyAction';
import { Section } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { byId, PagedRows } from '@/components/Paged';
import { Row } from '@/components/Row';
import { Note, Strong } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { act, usePages } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';

function RedeemSheet({ offer, title, onClose }: { offer: VoucherOffer; title: string; onClose(): void }) {
  const { t } = useTranslation();
  const once = useRequestId();
  return (
    <ConfirmSheet
      title={title}
      text={t('rewards.voucherTerms')}
      onClose={onClose}
      action={t('rewards.spend', { count: offer.pointsCost })}
      onConfirm={() => once((requestId) => act('redeemVoucher', { offerId: offer.id, requestId }))}
    />
  );
}

export function Vouchers() {
  const { t } = useTranslation();
  const format = useFormat();
  const [offers, mine] = [usePages('listVoucherOffers', {}), usePages('listMyVouchers', {})];
  const [chosen, setChosen] = useState<VoucherOffer | null>(null);
  const nameOf = ({ partnerName, valueMinor, currency }: Omit<VoucherOffer, 'active' | 'remaining'>) =>
    `${format.money(valueMinor, currency)} · ${partnerName}`;
  return (
    <Section title={t('rewards.vouchers')}>
      <PagedRows pages={offers} keyOf={byId} empty={<Note>{t('rewards.noOffers')}</Note>}>
        {(offer) => (
          <Row
            icon="ticket-percent-outline"
            title={nameOf(offer)}
            onPress={offer.remaining ? () => setChosen(offer) : undefined}
            detail={offer.remaining ? t('rewards.points', { count: offer.pointsCost }) : t('rewards.soldOut')}
          />
        )}
      </PagedRows>
      <Strong>{t('rewards.myVouchers')}</Strong>
      <PagedRows pages={mine} keyOf={byId} empty={<Note>{t('rewards.noVouchers')}</Note>}>
        {(voucher) => (
          <Row
            icon="ticket-confirmation-outline"
            title={voucher.code}
            detail={nameOf(voucher)}
            end={<CopyAction label={t('rewards.copyCode')} text={voucher.code} />}
          />
        )}
      </PagedRows>
      {chosen && <RedeemSheet offer={chosen} title={nameOf(chosen)} onClose={() => setChosen(null)} />}
    </Section>
  );
}
