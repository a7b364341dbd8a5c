import type { ReactNode } from 'react';
import { useTask } from '@/hooks/useOperation';
import { Action } from './Action';
import { Sheet } from './Sheet';
import { ErrorNote } from './Status';
import { Body } from './Type';

interface ConfirmSheetProps {
  title: string;
  text?: string;
  action: string;
  danger?: boolean;
  onConfirm(): Promise<unknown>;
  onClose(): void;
  children?: ReactNode;
}

/** Stays open, with the error, until what was asked for has been done. */
export function ConfirmSheet({
  title,
  text,
  action,
  danger,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const task = useTask(onConfirm, onClose);
  const footer = (
    <>
      <ErrorNote error={task.error} />
      <Action online label={action} danger={danger} busy={task.busy} onPress={task.run} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {text ? <Body>{text}</Body> : null}
      {children}
    </Sheet>
  );
}
