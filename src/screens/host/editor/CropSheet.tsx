import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Action, IconAction } from '@/components/Action';
import { Line } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import type { Crop } from '@/device/photos';
import { corners } from '@/theme';

const FRAME = 3 / 2;
const NUDGE = 0.1;
const directions = { left: [-1, 0], up: [0, -1], down: [0, 1], right: [1, 0] } as const;

const percent = (share: number) => `${100 * share}%` as const;
const within = (centre: number, size: number) => Math.max(size / 2, Math.min(1 - size / 2, centre));

export function CropSheet({
  uri,
  onCrop,
  onClose,
}: {
  uri: string;
  onCrop(crop: Crop): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [shape, setShape] = useState<number>();
  const [zoom, setZoom] = useState(0);
  const [centre, setCentre] = useState({ x: 0.5, y: 0.5 });
  const touch = useRef({ x: 0, y: 0, frameWidth: 1 });

  const scale = 1.15 ** zoom;
  const [width, height] = [
    Math.min(1, FRAME / (shape ?? FRAME)) / scale,
    Math.min(1, (shape ?? FRAME) / FRAME) / scale,
  ];
  const crop = {
    width,
    height,
    x: within(centre.x, width) - width / 2,
    y: within(centre.y, height) - height / 2,
  };
  const shift = (across: number, down: number) =>
    setCentre(({ x, y }) => ({ x: within(x + across * width, width), y: within(y + down * height, height) }));

  const hold = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    Boolean(Object.assign(touch.current, { x: pageX, y: pageY }));
  const drag = (event: GestureResponderEvent) => {
    const { x, y, frameWidth } = touch.current;
    shift((x - event.nativeEvent.pageX) / frameWidth, ((y - event.nativeEvent.pageY) * FRAME) / frameWidth);
    hold(event);
  };

  return (
    <Sheet
      title={t('photos.crop')}
      onClose={onClose}
      footer={<Action online label={t('common.save')} disabled={!shape} onPress={() => onCrop(crop)} />}
    >
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => (touch.current.frameWidth = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={hold}
        onResponderMove={drag}
        onResponderTerminationRequest={() => false}
        style={styles.frame}
      >
        <View
          style={[
            styles.picture,
            {
              width: percent(1 / width),
              height: percent(1 / height),
              left: percent(-crop.x / width),
              top: percent(-crop.y / height),
            },
          ]}
        >
          <Image
            source={uri}
            contentFit="fill"
            onLoad={({ source }) => setShape(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <Line spread>
        {(Object.keys(directions) as (keyof typeof directions)[]).map((name) => (
          <IconAction
            key={name}
            look="outlined"
            icon={`arrow-${name}`}
            label={t(`directions.${name}`)}
            onPress={() => shift(directions[name][0] * NUDGE, directions[name][1] * NUDGE)}
          />
        ))}
      </Line>
      <Stepper
        icon="magnify-plus-outline"
        title={t('photos.zoom')}
        value={zoom}
        min={0}
        max={8}
        onChange={setZoom}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: FRAME, borderRadius: corners.control, overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
