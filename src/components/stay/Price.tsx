import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { convert, exponentOf, type Money } from '@domain/money/currencies';
import { linesOf, type Quote } from '@domain/money/quote';
import { useDisplayCurrency, useFormat } from '@/hooks/useFormat';
import { Column, Line } from '../Flex';
import { Body, Bold, Small } from '../Type';

/** An amount in the guest's own currency, as a rough guide. */
export function About({ amount, currency }: Money) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = useDisplayCurrency();
  if (own === currency) return null;
  const unit = 10 ** exponentOf(own);
  return (
    <Small>
      {t('stay.about', {
        amount: format.money(Math.round(convert(amount, currency, own) / unit) * unit, own),
      })}
    </Small>
  );
}

export function AmountLine({ label, amount, currency, bold }: Money & { label: string; bold?: boolean }) {
  const format = useFormat();
  const Text = bold ? Bold : Body;
  return (
    <Line wrap testID="amount-line" style={styles.line}>
      <Text>{label}</Text>
      <Text style={styles.amount}>{format.money(amount, currency, true)}</Text>
    </Line>
  );
}

export function PriceBreakdown({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { currency, total } = quote;
  const price = useFormat().money(quote.nightlyPrice, currency);
  return (
    <Column gap="s">
      {linesOf(quote).map(({ item, amount }) => (
        <AmountLine
          key={item}
          label={t(`price.${item}`, { count: quote.nights, price })}
          amount={amount}
          currency={currency}
        />
      ))}
      <Divider />
      <AmountLine bold label={t('price.total')} amount={total} currency={currency} />
      <About amount={total} currency={currency} />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  amount: { marginLeft: 'auto' },
});
