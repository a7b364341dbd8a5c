import { router } from 'expo-router';
import { useState } from 'react';
import { Action } from '@/components/Action';
import { Hero } from '@/components/Card';
import { Field } from '@/components/Field';
import { Screen } from '@/components/layouts/Screen';
import { ErrorNote } from '@/components/Status';
import { Headline } from '@/components/Type';
import { useAct } from '@/hooks/useOperation';
import { useDeskText } from '../locales';

export function LookUpScreen() {
  const t = useDeskText();
  const [text, setText] = useState('');
  const lookUp = useAct('lookUp', ({ found, id }) => router.push(`/${found}s/${id}`));
  const search = () => lookUp.run({ text });
  return (
    <Screen title={t('lookUp.title')}>
      <Hero>
        <Headline>{t('lookUp.heading')}</Headline>
        <Field
          label={t('lookUp.field')}
          hint={t('lookUp.logged')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={search}
          autoCapitalize="none"
        />
        <ErrorNote error={lookUp.error} />
        <Action
          online
          icon="magnify"
          label={t('lookUp.find')}
          disabled={!text.trim()}
          busy={lookUp.busy}
          onPress={search}
        />
      </Hero>
    </Screen>
  );
}
