import { Select } from '@/components/Select';
import { useFormat } from '@/hooks/useFormat';

const hours = Array.from({ length: 24 }, (_, hour) => hour);

export function HourSelect(props: { title: string; value: number; onChange(hour: number): void }) {
  const format = useFormat();
  return <Select {...props} compact options={hours} labelOf={(hour) => format.hour(hour)} />;
}
