import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

export const useWide = (): boolean => useWindowDimensions().width >= sizes.wideFrom;

/** The width beside the drawer. Known before layout, so grids need not jump. */
export function usePageWidth(most: number = Infinity): number {
  const { width } = useWindowDimensions();
  return Math.min(most, width >= sizes.wideFrom ? width - sizes.drawer : width);
}

export const useRoomForAside = (): boolean => usePageWidth() >= sizes.sheet + sizes.aside;

const NARROWEST_CARD = 330;

export const useCardColumns = (): number =>
  Math.max(1, Math.floor(usePageWidth(sizes.widePage) / NARROWEST_CARD));
