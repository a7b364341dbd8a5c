import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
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
  useEffect(() => {
    touched.current = false;
    map.current?.animateToRegion(regionAround(lat, lng, radiusKm), 0);
  }, [lat, lng, radiusKm]);

  const choose = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPressPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  const first = regionAround(lat, lng, radiusKm);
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
      onMapReady={() => onViewChange?.(boundsOf(first), false)}
      onRegionChangeComplete={(region) => onViewChange?.(boundsOf(region), touched.current)}
      style={styles.map}
    >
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
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
