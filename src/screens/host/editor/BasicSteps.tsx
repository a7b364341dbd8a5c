import { useTranslation } from 'react-i18next';
import { needsProtection } from '@domain/laws';
import { limits } from '@domain/limits';
import { amenities, stayKinds, stayStyles } from '@domain/listings/catalogue';
import { Card, Section } from '@/components/Card';
import { Choice, MultiChoice } from '@/components/Chips';
import { Stepper } from '@/components/Stepper';
import { Toggle } from '@/components/Toggle';
import { Note } from '@/components/Type';
import { iconOfAmenity, iconOfKind } from '@/components/stay/icons';
import { HourSelect } from './HourSelect';
import type { StepProps } from './useDraft';

export function KindStep({ draft, edit }: StepProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('editor.kind')}>
        <Choice
          fill
          label={t('filters.kind')}
          options={stayKinds}
          labelOf={(kind) => t(`kinds.${kind}`)}
          iconOf={(kind) => iconOfKind[kind]}
          value={draft.kind}
          onChange={(kind) => edit({ kind })}
        />
      </Section>
      <Section title={t('filters.style')}>
        <Choice
          label={t('filters.style')}
          options={[null, ...stayStyles]}
          labelOf={(style) => (style ? t(`styles.${style}`) : t('editor.noStyle'))}
          value={draft.style}
          onChange={(style) => edit({ style })}
        />
        <Toggle
          icon="home-heart"
          title={t('stay.owned')}
          detail={t('editor.ownedDetail')}
          value={draft.lgbtqOwned}
          onChange={(lgbtqOwned) => edit({ lgbtqOwned })}
        />
      </Section>
    </>
  );
}

export function CapacityStep({ draft, edit }: StepProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.capacity')}>
      <Stepper
        title={t('explore.guests')}
        value={draft.maxGuests}
        min={1}
        max={limits.guests}
        onChange={(maxGuests) => edit({ maxGuests })}
      />
      <Stepper
        title={t('editor.bedrooms')}
        value={draft.bedrooms}
        min={0}
        max={limits.rooms}
        onChange={(bedrooms) => edit({ bedrooms })}
      />
      <Stepper
        title={t('editor.beds')}
        value={draft.beds}
        min={1}
        max={limits.rooms}
        onChange={(beds) => edit({ beds })}
      />
      <Stepper
        title={t('editor.bathrooms')}
        value={draft.bathrooms}
        min={0}
        max={limits.rooms}
        onChange={(bathrooms) => edit({ bathrooms })}
      />
      <Toggle
        title={t('stay.children')}
        value={draft.childrenWelcome}
        onChange={(childrenWelcome) => edit({ childrenWelcome })}
      />
    </Section>
  );
}

export function AmenitiesStep({ draft, edit }: StepProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.amenities')}>
      <MultiChoice
        label={t('stay.amenities')}
        options={amenities}
        labelOf={(name) => t(`amenities.${name}`)}
        iconOf={(name) => iconOfAmenity[name]}
        value={draft.amenities}
        onChange={(chosen) => edit({ amenities: chosen })}
      />
    </Section>
  );
}

export function BookingStep({ draft, edit }: StepProps) {
  const { t } = useTranslation();
  const guarded = needsProtection(draft.countryCode);
  const instant = draft.instantBook && !guarded;
  return (
    <Card>
      {guarded && <Note>{t('editor.guarded')}</Note>}
      <Toggle
        icon="lightning-bolt"
        title={t('stay.instant')}
        detail={t('editor.instantDetail')}
        value={instant}
        disabled={guarded}
        onChange={(instantBook) => edit({ instantBook })}
      />
      {instant && (
        <Stepper
          title={t('editor.notice')}
          value={draft.noticeDays}
          min={0}
          max={limits.noticeDays}
          onChange={(noticeDays) => edit({ noticeDays })}
        />
      )}
      {instant && draft.noticeDays === 0 && (
        <HourSelect
          title={t('editor.cutoff')}
          value={draft.sameDayCutoff}
          onChange={(sameDayCutoff) => edit({ sameDayCutoff })}
        />
      )}
      <Toggle
        icon="map-marker-off-outline"
        title={t('editor.hold')}
        detail={t('editor.holdDetail')}
        value={draft.holdAddress}
        onChange={(holdAddress) => edit({ holdAddress })}
      />
    </Card>
  );
}
