import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Empty, Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useInSight } from '@/hooks/useInSight';
import { updateProfile } from '@/services/profile.service';
import { useActivity } from '@/stores/session';

export function NoticesScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const inSight = useInSight();
  const notices = useActivity((activity) => activity.notices)?.filter(inSight);
  const [seenBefore] = useState(user.noticesSeenAt);
  const newest = notices?.[0]?.createdAt ?? '';
  useEffect(() => {
    if (newest > seenBefore) void Promise.allSettled([updateProfile({ noticesSeenAt: newest })]);
  }, [newest, seenBefore]);

  return (
    <Screen title={t('notices.title')} parent="/">
      <Loaded answer={{ data: notices }}>
        {(all) =>
          all.length === 0 ? (
            <Empty icon="bell-outline" title={t('notices.none')} text={t('notices.noneWhy')} />
          ) : (
            <Card>
              {all.map(({ id, kind, detail, path, createdAt }) => (
                <Row
                  key={id}
                  icon={createdAt > seenBefore ? 'bell-badge' : 'bell-outline'}
                  title={t(`noticeKinds.${kind}`)}
                  detail={[detail, format.ago(createdAt)].filter(Boolean).join(' · ')}
                  onPress={path === '/notices' ? undefined : () => router.push(path)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}
