import { keepPreviousData } from '@tanstack/react-query';
import { pointer } from 'd3-selection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AREA_RADIUS_KM } from '@domain/listings/area';
import type { Bounds } from '@domain/search/search';
import { PASSING, useRead } from '@/hooks/useOperation';
import { space, useColors } from '@/theme';
import { IconAction } from '../../Action';
import { Column } from '../../Flex';
import { Icon } from '../../Icon';
import { MarkerBubble } from '../MarkerBubble';
import { markerKey, type MapProps } from '../types';
import { landPath } from './land';
import { parallelKm, useCamera } from './useCamera';

const PIN_SIZE = 40;
const LETTER_WIDTH = 7;

type Name = { name: string; left: number; top: number };

/** Names come most important first, so a later one gives way. */
const withoutOverlaps = (names: Name[]) =>
  names.reduce<Name[]>((kept, next) => {
    const collides = kept.some(
      (other) =>
        Math.abs(other.top - next.top) < 24 &&
        Math.abs(other.left - next.left) < ((other.name.length + next.name.length) * LETTER_WIDTH) / 2,
    );
    return collides ? kept : [...kept, next];
  }, []);

/** Drawn from bundled outlines and our own place names, so no map provider learns where a guest is looking. */
export default function DrawnMap({ width, height, ...props }: MapProps & { width: number; height: number }) {
  const { markers = [], area, pin, onPressPoint } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [surface, setSurface] = useState<SVGSVGElement | null>(null);
  const [view, setView] = useState<Bounds>();
  const onViewChange = (next: Bounds, byHand: boolean) => {
    setView(next);
    props.onViewChange?.(next, byHand);
  };
  const { camera, zoomBy } = useCamera(surface, { ...props, onViewChange }, width, height);
  const labels =
    useRead('labelMap', view as Bounds, {
      ...PASSING,
      enabled: Boolean(view),
      placeholderData: keepPreviousData,
    }).data?.labels ?? [];
  const centre = camera && area && camera.pixelOf(area);

  return (
    <>
      <svg
        ref={setSurface}
        aria-hidden
        width={width}
        height={height}
        cursor={props.still ? undefined : 'grab'}
        onClick={(event) => camera && onPressPoint?.(camera.pointAt(...pointer(event.nativeEvent, surface)))}
      >
        <rect width={width} height={height} fill={colors.sea} />
        {camera && (
          <path
            d={landPath(camera.projection, camera.view, width, height)}
            fill={colors.land}
            stroke={colors.outlineVariant}
            strokeLinejoin="round"
          />
        )}
        {centre && (
          <circle
            cx={centre.left}
            cy={centre.top}
            r={(AREA_RADIUS_KM * camera.k) / parallelKm(area.lat)}
            fill={colors.area}
            stroke={colors.primary}
          />
        )}
        <g fill={colors.onSurfaceVariant} fontFamily="Roboto_400Regular" fontSize={12} textAnchor="middle">
          {camera &&
            withoutOverlaps(labels.map((label) => ({ name: label.name, ...camera.pixelOf(label) }))).map(
              ({ name, left, top }, index) => (
                <text key={index} x={left} y={top}>
                  {name}
                </text>
              ),
            )}
        </g>
      </svg>
      {camera && pin && (
        <View style={[styles.pin, camera.pixelOf(pin)]}>
          <Icon name="map-marker" size={PIN_SIZE} />
        </View>
      )}
      {camera &&
        markers.map((marker) => (
          <Pressable
            key={markerKey(marker)}
            role="button"
            aria-label={marker.label}
            onPress={marker.onPress}
            style={({ pressed }) => [styles.marker, pressed && styles.pressed, camera.pixelOf(marker)]}
          >
            <MarkerBubble marker={marker} />
          </Pressable>
        ))}
      <Column gap="s" style={styles.zoom}>
        <IconAction look="contained" icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(2)} />
        <IconAction look="contained" icon="minus" label={t('map.zoomOut')} onPress={() => zoomBy(0.5)} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  pressed: { opacity: 0.7 },
  pin: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE + 4, pointerEvents: 'none' },
  zoom: { position: 'absolute', top: space.s, right: space.s },
});
