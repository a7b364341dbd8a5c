import { PressableRow, Row, type Labelled } from './Row';

const marks = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

interface OptionRowProps extends Omit<Labelled, 'icon'> {
  role: keyof typeof marks;
  checked: boolean;
  onPress(): void;
}

export function OptionRow({ role, checked, onPress, ...row }: OptionRowProps) {
  return (
    <PressableRow role={role} checked={checked} onPress={onPress}>
      <Row {...row} icon={marks[role][checked ? 1 : 0]} />
    </PressableRow>
  );
}
