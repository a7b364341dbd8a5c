import { useTranslation } from 'react-i18next';
import { useActivity } from '@/stores/session';
import { Action } from '../Action';
import { Empty } from '../Loaded';

/** Everyone has this button, so its being there says nothing. */
export function PrivateTripsSwitch() {
  const { t } = useTranslation();
  const shown = useActivity(({ showPrivate }) => showPrivate);
  return (
    <Action
      look="text"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? t('private.hide') : t('private.show')}
      onPress={() => useActivity.setState({ showPrivate: !shown })}
    />
  );
}

export function OutOfSight() {
  const { t } = useTranslation();
  return <Empty icon="magnify-remove-outline" title={t('common.gone')} text={t('errors.not_found')} />;
}
