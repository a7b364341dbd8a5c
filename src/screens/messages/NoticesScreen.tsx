import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NoticeKind } from '@domain/messages/notice';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Empty, Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Screen } from '@/components/layouts/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useInSight } from '@/hooks/useInSight';
import type { MemberProps } from '@/screens/membersOnly';
import { updateProfile } from '@/services/profile.service';
import { useActivity } from '@/stores/session';

const icons: Record<NoticeKind, IconName> = {
  booking_confirmed: 'calendar-check-outline',
  booking_received: 'calendar-check-outline',
  booking_failed: 'calendar-alert-outline',
  request_received: 'timer-sand',
  request_declined: 'calendar-remove-outline',
  request_expired: 'timer-off-outline',
  request_withdrawn: 'calendar-remove-outline',
  payment_failed: 'credit-card-off-outline',
  cancelled: 'calendar-remove-outline',
  refunded: 'cash-refund',
  message: 'message-outline',
  arrival: 'key-outline',
  review: 'star-outline',
  staff_alert: 'alert-outline',
};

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
                  icon={icons[kind]}
                  end={
                    createdAt > seenBefore ? (
                      <View accessible role="img" aria-label={t('notices.new')}>
                        <Icon name="circle-medium" />
                      </View>
                    ) : undefined
                  }
                  title={t(`noticeKinds.${kind}`)}
                  detail={[detail, format.ago(createdAt)].filter(Boolean).join('\n')}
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
