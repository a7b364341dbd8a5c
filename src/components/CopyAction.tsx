import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { flash } from '@/utils/flash';
import { IconAction } from './Action';

export function CopyAction({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  return (
    <IconAction
      icon="content-copy"
      label={label}
      onPress={async () => (await setStringAsync(text)) && flash(t('common.copied'))}
    />
  );
}
