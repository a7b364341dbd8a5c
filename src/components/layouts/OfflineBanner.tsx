import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/stores/network';
import { space, useColors } from '@/theme';
import { Line } from '../Flex';
import { Icon } from '../Icon';
import { Note } from '../Type';

function Banner({ savedAt }: { savedAt?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  useNow(10_000);
  return (
    <Line role="status" aria-live="polite" style={[styles.banner, { backgroundColor: colors.tints.waiting }]}>
      <Icon name="cloud-off-outline" size={18} color={colors.waiting} />
      <Note tone="waiting">
        {t('offline.banner')}
        {savedAt ? ` ${t('offline.age', { ago: format.ago(savedAt) })}` : ''}
      </Note>
    </Line>
  );
}

export function OfflineBanner({ savedAt }: { savedAt?: number }) {
  return useOnline() ? null : <Banner savedAt={savedAt} />;
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.s },
});
