import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConcealed } from '@/stores/lock';
import { Choice } from './Chips';
import { Field } from './Field';
import { Line } from './Flex';
import { Icon } from './Icon';
import { Row, type Labelled } from './Row';
import { Sheet } from './Sheet';
import { Strong } from './Type';

const SEARCH_FROM = 100;

interface SelectProps<Value> extends Labelled {
  value: Value;
  options: readonly Value[];
  labelOf?(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value>({ value, options, labelOf = String, onChange, ...row }: SelectProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string | null>(null);
  // It may lie over another sheet, and iOS can leave that one standing if the lock hides both at once.
  if (useConcealed() && search !== null) setSearch(null);
  const choose = (option: Value) => {
    setSearch(null);
    onChange(option);
  };
  return (
    <>
      <Row
        {...row}
        onPress={() => setSearch('')}
        end={
          <Line gap="none">
            <Strong tone="primary">{labelOf(value)}</Strong>
            <Icon name="menu-down" />
          </Line>
        }
      />
      {search !== null && (
        <Sheet title={row.title} onClose={() => setSearch(null)}>
          {options.length > SEARCH_FROM && (
            <Field label={t('common.search')} value={search} onChangeText={setSearch} autoCorrect={false} />
          )}
          <Choice
            label={row.title}
            value={value}
            labelOf={labelOf}
            onChange={choose}
            options={options.filter((option) =>
              labelOf(option).toLowerCase().includes(search.trim().toLowerCase()),
            )}
          />
        </Sheet>
      )}
    </>
  );
}
