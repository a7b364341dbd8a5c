import { useState, type ReactNode } from 'react';
import { useConcealed } from '@/stores/lock';
import { Choice } from './Chips';
import { Column, Line } from './Flex';
import { Icon } from './Icon';
import { OptionRow } from './OptionRow';
import { Row, type Labelled } from './Row';
import { Sheet } from './Sheet';
import { Strong } from './Type';

interface PickerRowProps extends Labelled {
  shown: string;
  children(close: () => void): ReactNode;
}

/** A row that shows a value, and opens a sheet in which to change it. */
export function PickerRow({ shown, children, ...row }: PickerRowProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  // It may lie over another sheet, and iOS can leave that one standing if the lock hides both at once.
  if (useConcealed() && open) close();
  const end = (
    <Line gap="none">
      <Strong tone="primary">{shown}</Strong>
      <Icon name="menu-down" />
    </Line>
  );
  return (
    <>
      <Row {...row} end={end} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

interface SelectProps<Value> extends Labelled {
  value: Value;
  options: readonly Value[];
  labelOf?(value: Value): string;
  onChange(value: NoInfer<Value>): void;
  /** Lays many short options out side by side. */
  compact?: boolean;
}

export function Select<Value>({
  value,
  options,
  labelOf = String,
  onChange,
  compact,
  ...row
}: SelectProps<Value>) {
  return (
    <PickerRow {...row} shown={labelOf(value)}>
      {(close) => {
        const choose = (option: Value) => {
          close();
          onChange(option);
        };
        return compact ? (
          <Choice label={row.title} options={options} labelOf={labelOf} value={value} onChange={choose} />
        ) : (
          <Column gap="xs" role="radiogroup" aria-label={row.title}>
            {options.map((option) => (
              <OptionRow
                key={String(option)}
                role="radio"
                title={labelOf(option)}
                checked={option === value}
                onPress={() => choose(option)}
              />
            ))}
          </Column>
        );
      }}
    </PickerRow>
  );
}
