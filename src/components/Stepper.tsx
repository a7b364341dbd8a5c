import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction } from './Action';
import { Line } from './Flex';
import { Row, type Labelled } from './Row';
import { Strong } from './Type';

interface StepperProps extends Labelled {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ value, min, max, onChange, ...row }: StepperProps) {
  const { t } = useTranslation();
  const end = (
    <Line gap="xs">
      <IconAction
        look="outlined"
        icon="minus"
        label={t('common.less', row)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Strong centred aria-live="polite" style={styles.count}>
        {value}
      </Strong>
      <IconAction
        look="outlined"
        icon="plus"
        label={t('common.more', row)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Line>
  );
  return <Row {...row} end={end} />;
}

const styles = StyleSheet.create({
  count: { minWidth: 28 },
});
