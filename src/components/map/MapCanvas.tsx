import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type BoundingBox, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { KM_PER_DEGREE, wrapLongitude, type Point } from '@domain/geo';
import { AREA_RADIUS_KM } from '@domain/listings/area';
import { useColors } from '@/theme';
import { MarkerBubble } from './MarkerBubble';
import { markerKey, type MapProps } from './types';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(lat: number, lng: number, radiusKm: number): Region {
  const latitudeDelta = Math.min(120, (2 * radiusKm) / KM_PER_DEGREE);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta,
    longitudeDelta: Math.min(170, latitudeDelta / Math.cos((lat * Math.PI) / 180)),
  };
}

const boundsOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) => ({
  south: Math.max(-90, latitude - latitudeDelta / 2),
  north: Math.min(90, latitude + latitudeDelta / 2),
  // Android gives a negative width for a view that crosses the antimeridian.
  west: wrapLongitude(longitude - ((longitudeDelta + 360) % 360) / 2),
  east: wrapLongitude(longitude + ((longitudeDelta + 360) % 360) / 2),
});

const boundsBetween = ({ southWest, northEast }: BoundingBox) => ({
  south: southWest.latitude,
  north: northEast.latitude,
  west: wrapLongitude(southWest.longitude),
  east: wrapLongitude(northEast.longitude),
});

export function MapCanvas({
  label,
  focus: { lat, lng, radiusKm },
  markers,
  area,
  pin,
  still,
  onViewChange,
  onPressPoint,
}: MapProps) {
  const colors = useColors();
  const { dark } = useTheme();
  const map = useRef<MapView>(null);
  // Apple's map does not say whether a finger moved it.
  const touched = useRef(false);
  const [ready, setReady] = useState(false);
  const wanted = useMemo(() => regionAround(lat, lng, radiusKm), [lat, lng, radiusKm]);
  const [first] = useState(wanted);
  useEffect(() => {
    // Android drops a move made before the map is ready, and throws on one made before its first layout.
    if (!ready || wanted === first) return;
    touched.current = false;
    map.current?.animateToRegion(wanted, 0);
  }, [ready, wanted, first]);

  // The map widens a region to its own shape, so only the map knows what it shows.
  async function reportFirstView() {
    setReady(true);
    const shown = await map.current?.getMapBoundaries().catch(() => null);
    onViewChange?.(shown ? boundsBetween(shown) : boundsOf(first), false);
  }

  const choose = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPressPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      initialRegion={first}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      scrollEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onTouchStart={() => (touched.current = true)}
      onPress={choose}
      onPoiClick={choose}
      onMapReady={reportFirstView}
      onRegionChangeComplete={(region) => onViewChange?.(boundsOf(region), touched.current)}
      style={styles.map}
    >
      {/* Android's map loses track of a shape that is put in before another, so they are only ever added together. */}
      <Fragment key={[Boolean(area), markers?.map(markerKey)].join()}>
        {area && (
          <Circle
            center={toLatLng(area)}
            radius={AREA_RADIUS_KM * 1_000}
            fillColor={colors.area}
            strokeColor={colors.primary}
          />
        )}
        {pin && <Marker coordinate={toLatLng(pin)} draggable={Boolean(onPressPoint)} onDragEnd={choose} />}
        {markers?.map((marker) => (
          <Marker
            key={markerKey(marker)}
            coordinate={toLatLng(marker)}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={marker.label}
            onPress={marker.onPress}
          >
            <MarkerBubble marker={marker} />
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
