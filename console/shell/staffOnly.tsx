import type { ComponentType } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Empty, Loaded } from '@/components/Loaded';
import { SignInForm } from '@/screens/auth/SignInForm';
import { WelcomeCard } from '@/screens/auth/WelcomeCard';
import { useSession } from '@/stores/session';
import { useDeskText } from '../locales';

/** This only spares others a page of errors. The rules and the operations are what keep them out. */
export const staffOnly = (StaffScreen: ComponentType) =>
  function Guarded() {
    const t = useDeskText();
    const { uid, isStaff } = useSession();
    if (isStaff) return <StaffScreen />;
    return (
      <Screen fixed maxWidth="100%" title={t('shell.title')}>
        <WelcomeCard>
          {uid ? (
            <Loaded answer={{ data: isStaff ?? undefined }}>
              {() => <Empty icon="lock-outline" title={t('shell.notStaff')} text={t('shell.askOperator')} />}
            </Loaded>
          ) : (
            <SignInForm intro={t('shell.intro')} />
          )}
        </WelcomeCard>
      </Screen>
    );
  };
