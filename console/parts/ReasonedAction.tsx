import { useState } from 'react';
import { limits } from '@domain/limits';
import type { InputOf, OperationName } from '@domain/operations';
import { Action } from '@/components/Action';
import { FormSheet } from '@/components/FormSheet';
import { Note } from '@/components/Type';
import { flash } from '@/utils/flash';
import { useDeskText } from '../locales';

interface ReasonedActionProps<Name extends OperationName> {
  label: string;
  effect?: string;
  danger?: boolean;
  operation: Name;
  input: Omit<InputOf<Name>, 'reason'>;
}

export function useReasonField() {
  const t = useDeskText();
  return { label: t('action.reason'), hint: t('action.reasonHint'), limit: limits.reason };
}

/** A button for something that staff must give a reason for. */
export function ReasonedAction<Name extends OperationName>({
  label,
  effect,
  danger,
  operation,
  input,
}: ReasonedActionProps<Name>) {
  const t = useDeskText();
  const reason = useReasonField();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Action online look="outlined" danger={danger} label={label} onPress={() => setOpen(true)} />
      {open && (
        <FormSheet
          title={label}
          action={t('action.confirm')}
          danger={danger}
          operation={operation}
          fields={{ reason }}
          toInput={(typed) => ({ ...input, ...typed }) as unknown as InputOf<Name>}
          onDone={() => flash(t('action.done'))}
          onClose={() => setOpen(false)}
        >
          {effect ? <Note>{effect}</Note> : null}
        </FormSheet>
      )}
    </>
  );
}
