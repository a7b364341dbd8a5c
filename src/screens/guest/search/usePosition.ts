import { useQuery } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { MINUTE } from '@domain/dates';
import { coarsen } from '@domain/geo';

export function useLocationPermission() {
  const { data, refetch } = useQuery({
    queryKey: ['device', 'permission'],
    queryFn: getForegroundPermissionsAsync,
    networkMode: 'always',
    staleTime: 0,
  });
  return { status: data?.status, ask: () => requestForegroundPermissionsAsync().finally(refetch) };
}

/** The device's position, already rounded. It lives in memory only, and only while a screen uses it. */
export const usePosition = (enabled: boolean) =>
  useQuery({
    queryKey: ['device', 'position'],
    async queryFn() {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
      return coarsen({ lat: coords.latitude, lng: coords.longitude });
    },
    enabled,
    networkMode: 'always',
    // Android's "turn on location" dialog takes the focus, so declining it would bring it straight back.
    refetchOnWindowFocus: false,
    staleTime: 10 * MINUTE,
    gcTime: 0,
  });
