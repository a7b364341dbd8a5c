import { geoMercator } from 'd3-geo';
import { select } from 'd3-selection';
import { zoom, zoomIdentity, type D3ZoomEvent, type ZoomTransform } from 'd3-zoom';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { KM_PER_DEGREE, type Point } from '@domain/geo';
import type { MapProps } from '../types';

const clamp = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));

/** The length of the parallel through a point. The world is `k` pixels wide, which gives the scale there. */
export const parallelKm = (lat: number) => 360 * KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

function cameraAt({ k, x, y }: ZoomTransform, width: number, height: number) {
  const projection = geoMercator()
    .scale(k / (2 * Math.PI))
    .translate([x, y]);
  const pointAt = (left: number, top: number): Point => {
    const [lng, lat] = projection.invert?.([clamp(left - x, k / 2 - 1e-6) + x, top]) ?? [0, 0];
    return { lat, lng };
  };
  const pixelOf = ({ lat, lng }: Point) => {
    const [left, top] = projection([lng, lat]) ?? [0, 0];
    return { left, top };
  };
  const [from, to] = [pointAt(0, height), pointAt(width, 0)];
  return {
    k,
    projection,
    pointAt,
    pixelOf,
    view: { south: from.lat, west: from.lng, north: to.lat, east: to.lng },
  };
}

export function useCamera(
  surface: SVGSVGElement | null,
  { focus: { lat, lng, radiusKm }, still, onViewChange }: MapProps,
  width: number,
  height: number,
) {
  const [{ behaviour }] = useState(() => ({
    behaviour: zoom<SVGSVGElement, unknown>()
      .scaleExtent([1_024, 2 ** 26])
      .translateExtent([
        [-0.5, -0.5],
        [0.5, 0.5],
      ])
      .clickDistance(5)
      .duration(0),
  }));
  const [transform, setTransform] = useState<ZoomTransform | null>(null);

  type Zoomed = D3ZoomEvent<SVGSVGElement, unknown>;
  const settled = useEffectEvent((event: Zoomed) =>
    onViewChange?.(cameraAt(event.transform, width, height).view, Boolean(event.sourceEvent)),
  );
  useLayoutEffect(() => {
    if (!surface) return;
    behaviour
      .extent([
        [0, 0],
        [width, height],
      ])
      .on('zoom', (event: Zoomed) => setTransform(event.transform))
      .on('end', (event: Zoomed) => settled(event));
    if (!still) select(surface).call(behaviour);

    const k = (Math.min(width, height) * parallelKm(lat)) / (2 * radiusKm);
    const { left, top } = cameraAt(zoomIdentity, width, height).pixelOf({ lat, lng });
    behaviour.transform(
      select(surface),
      zoomIdentity
        .translate(width / 2, height / 2)
        .scale(k)
        .translate(-left, -top),
    );
  }, [surface, behaviour, still, lat, lng, radiusKm, width, height]);

  return {
    camera: transform && cameraAt(transform, width, height),
    zoomBy: (factor: number) => surface && behaviour.scaleBy(select(surface), factor),
  };
}
