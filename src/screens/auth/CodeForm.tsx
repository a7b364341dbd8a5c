import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '@domain/accounts/user';
import { Action } from '@/components/Action';
import { CodeInput } from '@/components/CodeInput';
import { ErrorNote } from '@/components/Status';
import { useTask } from '@/hooks/useOperation';

export function CodeForm({ confirm }: { confirm(code: string): Promise<unknown> }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const task = useTask(confirm);
  return (
    <>
      <CodeInput
        label={t('signIn.code')}
        length={CODE_LENGTH}
        value={code}
        onChange={setCode}
        onComplete={task.run}
      />
      <ErrorNote error={task.error} />
      <Action
        online
        label={t('common.confirm')}
        disabled={code.length < CODE_LENGTH}
        busy={task.busy}
        onPress={() => task.run(code)}
      />
    </>
  );
}
