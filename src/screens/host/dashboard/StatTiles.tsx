import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { HostSummary } from '@domain/operations/hosting';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Figure, Small } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

export function StatTiles({ liveListings, requests, months }: HostSummary) {
  const { t } = useTranslation();
  const format = useFormat();
  const tiles = [
    ['home-outline', 'dashboard.live', liveListings],
    ['timer-sand', 'dashboard.waiting', requests],
    ['weather-night', 'dashboard.nights', months[0]?.bookedNights ?? 0],
  ] as const;
  const { fontScale } = useWindowDimensions();
  return (
    <Line wrap style={styles.tiles}>
      {tiles.map(([icon, label, count]) => (
        <Card key={label} flush style={{ flexGrow: 1, flexBasis: 88 * fontScale }}>
          <Column accessible gap="none" style={styles.tile}>
            <Icon name={icon} />
            <Figure>{format.number(count)}</Figure>
            <Small centred>{t(label, { count })}</Small>
          </Column>
        </Card>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { alignItems: 'center', paddingHorizontal: space.s, paddingVertical: space.m },
});
