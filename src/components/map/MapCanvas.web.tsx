import { Suspense, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';
import { lazyPart } from '../lazyPart';
import type { MapProps } from './types';

const DrawnMap = lazyPart(() => import('./web/DrawnMap'));

/** The world's outlines are large, so they load only once a map comes into view. */
export function MapCanvas(props: MapProps) {
  const colors = useColors();
  const frame = useRef<View>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.some((entry) => entry.isIntersecting) && setSeen(true),
    );
    observer.observe(frame.current as unknown as Element);
    return () => observer.disconnect();
  }, []);

  return (
    <View
      ref={frame}
      role="group"
      aria-label={props.label}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setSize(layout)}
      style={[styles.map, { backgroundColor: colors.land }]}
    >
      <Suspense>
        {seen && size.width > 0 && <DrawnMap {...props} width={size.width} height={size.height} />}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
