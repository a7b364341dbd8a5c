import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Row } from '@/components/Row';
import { SettingToggle } from '@/components/SettingToggle';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { Note } from '@/components/Type';
import { useAct, useTask } from '@/hooks/useOperation';
import { call } from '@/services/calls.service';
import { downloadFile } from '@/services/files.service';
import { CodeForm } from '../auth/CodeForm';
import { LockSettings } from './LockSettings';

function PhoneSettings({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const remove = useAct('removePhone');
  return (
    <Section title={t('phone.title')}>
      {phone ? (
        <Row
          icon="phone-check-outline"
          title={phone}
          end={
            <Action
              online
              danger
              look="text"
              label={t('common.remove')}
              busy={remove.busy}
              onPress={() => remove.run({})}
            />
          }
        />
      ) : (
        <Row
          icon="phone-plus-outline"
          title={t('phone.add')}
          detail={t('phone.addWhy')}
          onPress={() => setAdding(true)}
        />
      )}
      <ErrorNote error={remove.error} />
      <SettingToggle
        setting="codesBySms"
        icon="message-lock-outline"
        title={t('phone.codes')}
        detail={t('phone.codesWhy')}
        disabled={!phone}
      />
      {adding && (
        <FormSheet
          title={t('phone.add')}
          action={t('signIn.send')}
          operation="sendPhoneCode"
          toInput={(typed) => typed}
          onDone={(sent) => setChallengeId(sent.challengeId)}
          onClose={() => setAdding(false)}
          fields={{
            phone: { label: t('phone.title'), hint: t('phone.hint'), inputMode: 'tel', autoComplete: 'tel' },
          }}
        />
      )}
      {challengeId && (
        <Sheet title={t('signIn.enterCode')} onClose={() => setChallengeId(null)}>
          <CodeForm
            confirm={(code) =>
              call('confirmPhoneCode', { challengeId, code }).then(() => setChallengeId(null))
            }
          />
        </Sheet>
      )}
    </Section>
  );
}

export function PrivacyScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const download = useTask(async () =>
    downloadFile((await call('exportMyData', {})).url, 'my-data.json', 'application/json'),
  );
  return (
    <Screen title={t('privacy.title')} parent="/profile">
      <LockSettings />
      <PhoneSettings phone={user.phone} />
      <Section title={t('privacy.data')}>
        <Note>{t('privacy.dataDetail')}</Note>
        <ErrorNote error={download.error} />
        <Action
          online
          look="tonal"
          icon="download"
          label={t('privacy.download')}
          busy={download.busy}
          onPress={download.run}
        />
      </Section>
    </Screen>
  );
}
