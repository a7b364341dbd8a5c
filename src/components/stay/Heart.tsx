import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useErrorText } from '@/hooks/useErrorText';
import { setSaved } from '@/services/profile.service';
import { useActivity } from '@/stores/session';
import { flash } from '@/utils/flash';
import { ifSignedIn } from '@/utils/navigation';
import { IconAction } from '../Action';

export function Heart({
  listingId,
  knownSaved,
  style,
}: {
  listingId: string;
  knownSaved?: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const saved = useActivity(({ savedIds }) => savedIds.includes(listingId)) || knownSaved;
  const toggle = () =>
    ifSignedIn(() => setSaved(listingId, !saved).catch((error) => flash(errorText(error), 'danger')));
  return (
    <IconAction
      icon={saved ? 'heart' : 'heart-outline'}
      label={saved ? t('saved.remove') : t('saved.add')}
      onPress={toggle}
      style={style}
    />
  );
}
