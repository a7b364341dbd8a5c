import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readAmount } from '@domain/money/typed';
import type { InputOf, OperationName, ResultOf } from '@domain/operations';
import { useAct } from '@/hooks/useOperation';
import { Action } from './Action';
import { Field, type FieldProps } from './Field';
import { Line } from './Flex';
import { Sheet } from './Sheet';
import { ErrorNote } from './Status';
import { Body } from './Type';

interface FormSheetProps<Name extends OperationName, Key extends string> {
  title: string;
  action: string;
  danger?: boolean;
  operation: Name;
  /** Named as the operation's input names them, so that each error finds its field. */
  fields: Record<Key, FieldProps>;
  toInput(values: Record<Key, string>): InputOf<Name>;
  onDone?(result: ResultOf<Name>): void;
  onClose(): void;
  /** Holds the form back while a choice among its children is still open. */
  incomplete?: boolean;
  children?: ReactNode;
}

/** A typed figure as a number. One that cannot be read becomes NaN, which every schema refuses. */
export function amountIn(typed: string, exponent: number): number {
  const read = readAmount(typed, exponent);
  return read.fault ? NaN : read.amount;
}

/** A form for one operation, checked by the same schema as on the server. */
export function FormSheet<Name extends OperationName, Key extends string>(props: FormSheetProps<Name, Key>) {
  const { title, action, danger, operation, toInput, onDone, onClose, incomplete, children } = props;
  const { t } = useTranslation();
  const fields = Object.entries<FieldProps>(props.fields);
  const [leaving, setLeaving] = useState(false);
  const submit = useAct(operation, (result) => {
    onClose();
    onDone?.(result);
  });

  const { control, handleSubmit, formState } = useForm<Record<string, string>>({
    defaultValues: Object.fromEntries(fields.map(([name, field]) => [name, field.defaultValue ?? ''])),
    async resolver(values) {
      const { operations } = await import('@domain/operations');
      const issues = operations[operation].input.safeParse(toInput(values)).error?.issues ?? [];
      const faulty = issues.flatMap(({ path }) => path.map(String)).filter((name) => name in values);
      const messageFor = (name: string) => (values[name]?.trim() ? t('form.invalid') : t('form.required'));
      if (faulty.length === 0) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(
          faulty.map((name) => [name, { type: 'schema', message: messageFor(name) }]),
        ),
      };
    },
  });

  const footer = leaving ? (
    <>
      <Body role="alert">{t('form.discardQuestion')}</Body>
      <Line>
        <Action grow look="outlined" danger label={t('form.discard')} onPress={onClose} />
        <Action grow label={t('form.keep')} onPress={() => setLeaving(false)} />
      </Line>
    </>
  ) : (
    <>
      <ErrorNote error={submit.error} />
      <Action
        online
        label={action}
        danger={danger}
        disabled={incomplete}
        busy={submit.busy || formState.isSubmitting}
        onPress={handleSubmit((values) => submit.run(toInput(values)))}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={formState.isDirty && !leaving ? () => setLeaving(true) : onClose}
    >
      {children}
      {fields.map(([name, { defaultValue, ...field }]) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field: { value, onChange }, fieldState }) => (
            <Field
              {...field}
              value={value}
              onChangeText={onChange}
              error={fieldState.error && (field.error ?? fieldState.error.message)}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
