import { geoIdentity, geoPath, geoTransform, type GeoProjection } from 'd3-geo';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Bounds } from '@domain/search/search';

// Required rather than imported, to spare the compiler from typing megabytes of coordinates.
const world: Topology<{ countries: GeometryCollection }> = require('world-atlas/countries-10m.json');

function boxOf(ring: Position[]): Bounds {
  const box = { south: 90, north: -90, west: 180, east: -180 };
  for (const [lng = 0, lat = 0] of ring) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
  return box;
}

/** A shape that crosses the antimeridian is drawn twice, running off each edge of the world. */
function unwrapped(rings: Position[][]): Position[][][] {
  const { west, east, south } = boxOf(rings[0] ?? []);
  if (east - west < 350 || south < -60) return [rings];
  return [0, -360].map((shift) =>
    rings.map((ring) => ring.map(([lng = 0, lat = 0]) => [(lng < 0 ? lng + 360 : lng) + shift, lat])),
  );
}

const shapes = feature(world, world.objects.countries).features.flatMap((country) => {
  const geometry = country.geometry as Polygon | MultiPolygon;
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.flatMap(unwrapped).map((rings) => ({ rings, box: boxOf(rings[0] ?? []) }));
});

/** An SVG path of the coasts and borders in view. It is clipped on the plane, which is many times quicker than on the sphere. */
export function landPath(projection: GeoProjection, view: Bounds, width: number, height: number): string {
  const inView = shapes.filter(
    ({ box }) =>
      box.south <= view.north && box.north >= view.south && box.west <= view.east && box.east >= view.west,
  );
  const [[left, top], scale, radians] = [projection.translate(), projection.scale(), Math.PI / 180];
  const mercator = geoTransform({
    point(lng, lat) {
      this.stream.point(
        left + scale * lng * radians,
        top - scale * Math.atanh(Math.sin(Math.max(-89, lat) * radians)),
      );
    },
  });
  const clip = geoIdentity().clipExtent([
    [-2, -2],
    [width + 2, height + 2],
  ]);
  const draw = geoPath({ stream: (output) => mercator.stream(clip.stream(output)) }).digits(1);
  return draw({ type: 'MultiPolygon', coordinates: inView.map(({ rings }) => rings) }) ?? '';
}
