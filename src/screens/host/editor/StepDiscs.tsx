import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { editorSteps, type EditorStep } from '@domain/listings/draft';
import { IconDisc, type IconName } from '@/components/Icon';
import { Small } from '@/components/Type';
import { Meter } from '@/components/charts/Meter';
import { corners, space } from '@/theme';

const STEP_WIDTH = 76;
const icons: Record<EditorStep, IconName> = {
  kind: 'home-outline',
  address: 'map-marker-outline',
  capacity: 'account-multiple-outline',
  amenities: 'wifi',
  photos: 'image-outline',
  description: 'text',
  price: 'cash',
  booking: 'lightning-bolt',
  calendar: 'calendar-outline',
};

export function StepDiscs({
  current,
  atFault,
  onChoose,
}: {
  current: EditorStep;
  atFault: EditorStep[];
  onChoose(step: EditorStep): void;
}) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const place = editorSteps.indexOf(current);
  useEffect(
    () => void strip.current?.scrollTo({ x: Math.max(0, (place - 1.5) * STEP_WIDTH), animated: false }),
    [place],
  );
  return (
    <>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.steps}>
          {editorSteps.map((step) => {
            const faulty = atFault.includes(step);
            return (
              <TouchableRipple
                key={step}
                role="tab"
                aria-selected={step === current}
                borderless
                onPress={() => onChoose(step)}
                style={styles.step}
              >
                <>
                  <IconDisc
                    size={40}
                    name={faulty ? 'alert-outline' : icons[step]}
                    tone={faulty ? 'bad' : step === current ? undefined : 'neutral'}
                  />
                  <Small tone={step === current ? 'primary' : undefined}>{t(`steps.${step}`)}</Small>
                </>
              </TouchableRipple>
            );
          })}
        </View>
      </ScrollView>
      <View style={styles.progress}>
        <Meter label={t('editor.progress')} share={(place + 1) / editorSteps.length} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', padding: space.s },
  step: {
    minWidth: STEP_WIDTH,
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: corners.control,
  },
  progress: { paddingHorizontal: space.l, paddingBottom: space.xs },
});
