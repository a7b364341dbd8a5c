import type { Point } from '@domain/geo';
import type { Bounds } from '@domain/search/search';

export interface Circle extends Point {
  radiusKm: number;
}

export interface MapMarker extends Point {
  text: string;
  label: string;
  emphasised: boolean;
  onPress(): void;
}

export interface MapProps {
  label: string;
  /** The map moves to show this whenever its values change. */
  focus: Circle;
  markers?: MapMarker[];
  /** A rough location: the centre of the shaded area. */
  area?: Point;
  /** An exact one. */
  pin?: Point;
  /** For a map inside a page, which must not catch the finger that scrolls the page. */
  still?: boolean;
  onViewChange?(view: Bounds, byHand: boolean): void;
  onPressPoint?(point: Point): void;
}

export const markerKey = ({ lat, lng, text }: MapMarker): string => `${lat} ${lng} ${text}`;
