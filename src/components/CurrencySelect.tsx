import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { currencyCodes, type Currency } from '@domain/money/currencies';
import { useFormat } from '@/hooks/useFormat';
import { sizes } from '@/theme';
import { Field } from './Field';
import { Column } from './Flex';
import { OptionRow } from './OptionRow';
import type { Labelled } from './Row';
import { PickerRow } from './Select';

const COMMON: Currency[] = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF'];

const folded = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

interface CurrencyProps {
  value: Currency;
  onChange(currency: Currency): void;
}

function Currencies({ value, onChange }: CurrencyProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const found = [...new Set([value, ...COMMON, ...currencyCodes])].filter((code) =>
    folded(`${code} ${format.currency(code)}`).includes(folded(search)),
  );
  return (
    <>
      <Field
        label={t('common.search')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        error={found.length ? undefined : t('form.noCurrency')}
      />
      <Column gap="s" role="radiogroup" aria-label={t('profile.currency')} style={styles.list}>
        {found.map((code) => (
          <OptionRow
            key={code}
            role="radio"
            title={format.currency(code)}
            detail={code}
            checked={code === value}
            onPress={() => onChange(code)}
          />
        ))}
      </Column>
    </>
  );
}

export function CurrencySelect({ value, onChange, ...row }: CurrencyProps & Labelled) {
  return (
    <PickerRow {...row} shown={value}>
      {(close) => (
        <Currencies
          value={value}
          onChange={(currency) => {
            close();
            onChange(currency);
          }}
        />
      )}
    </PickerRow>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from shrinking under the finger as the list narrows.
  list: { minHeight: sizes.page },
});
