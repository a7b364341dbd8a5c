import { useRead } from '@/hooks/useOperation';

export function useStaff() {
  const staff = useRead('listStaff', {}).data?.staff ?? [];
  return {
    ids: staff.map(({ id }) => id),
    nameOf: (id: string) => staff.find((agent) => agent.id === id)?.name ?? id.slice(0, 8),
  };
}
