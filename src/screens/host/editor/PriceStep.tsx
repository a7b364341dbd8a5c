import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { readPricing, type PriceField } from '@domain/listings/draft';
import { hostShareOf, makeQuote } from '@domain/money/quote';
import { Card, Hero, Section } from '@/components/Card';
import { CurrencySelect } from '@/components/CurrencySelect';
import { Field } from '@/components/Field';
import { Select } from '@/components/Select';
import { Note } from '@/components/Type';
import { AmountLine } from '@/components/stay/Price';
import type { StepProps } from './useDraft';

const lengths = Array.from({ length: limits.nights }, (_, index) => index + 1);

export function PriceStep({ draft, edit, faultIn }: StepProps) {
  const { t } = useTranslation();
  const { currency, minNights, maxNights } = draft;
  const { pricing, faults } = readPricing(draft);
  const quote = makeQuote(pricing, minNights, 1);
  const amount = (field: PriceField, label: string) => {
    const typo = draft[field].trim() && faults.find((fault) => fault.field === field);
    return (
      <Field
        label={label}
        inputMode="decimal"
        maxLength={limits.typedAmount}
        value={draft[field]}
        onChangeText={(typed) => edit({ [field]: typed })}
        error={typo ? t(`faults.${typo.problem}`) : faultIn(field)}
      />
    );
  };
  return (
    <>
      <Section title={t('editor.price')}>
        <CurrencySelect
          title={t('profile.currency')}
          value={currency}

          onChange={(chosen) => edit({ currency: chosen })}
        />
        {amount('nightlyPrice', t('editor.nightly'))}
        {amount('cleaningFee', t('price.cleaningFee'))}
        {amount('taxPercent', t('editor.taxPercent'))}
        {amount('taxPerGuestNight', t('editor.taxPerGuest'))}
      </Section>
      {faults.length === 0 && (
        <Hero>
          <Note>{`${t('dates.nights', { count: minNights })} · ${t('stay.guests', { count: 1 })}`}</Note>
          <AmountLine label={t('editor.guestPays')} amount={quote.total} currency={currency} />
          <AmountLine bold label={t('editor.youEarn')} amount={hostShareOf(quote)} currency={currency} />
        </Hero>
      )}
      <Card>
        <Select
          title={t('editor.minNights')}
          value={minNights}
          compact
          options={lengths}
          onChange={(count) => edit({ minNights: count })}
        />
        <Select
          title={t('editor.maxNights')}
          value={maxNights}
          compact
          options={lengths}
          onChange={(count) => edit({ maxNights: count })}
        />
        {minNights > maxNights && (
          <Note role="alert" tone="bad">
            {t('faults.nights_crossed')}
          </Note>
        )}
      </Card>
    </>
  );
}
