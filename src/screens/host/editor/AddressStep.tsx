import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { roundPoint, type Point } from '@domain/geo';
import { needsProtection } from '@domain/laws';
import { limits } from '@domain/limits';
import { parseCoordinates } from '@domain/listings/coordinates';
import { centreOf } from '@domain/listings/listing';
import { currencyOfCountry } from '@domain/money/currencies';
import type { Place } from '@domain/search/places';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { Field } from '@/components/Field';
import { MapInset } from '@/components/map/MapInset';
import { placeKey, PlaceRow } from '@/components/PlaceRow';
import { Callout, ErrorNote } from '@/components/Status';
import { LawNotice } from '@/components/stay/Notices';
import { Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useAct } from '@/hooks/useOperation';
import type { StepProps } from './useDraft';

function PinSection({ draft, edit, faultIn, pin }: StepProps & { pin: Point }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [focus, setFocus] = useState({ ...pin, radiusKm: 3 });
  const [area, setArea] = useState<Point>();
  const confirm = useAct('confirmPin', (shown) => {
    setArea(centreOf(shown));
    setFocus({ ...pin, radiusKm: 1.2 });
    edit({ pinConfirmed: true });
  });

  const move = (to: Point) => {
    setArea(undefined);
    edit({ pin: roundPoint(to, 6), pinConfirmed: false });
  };
  const paste = (text: string) => {
    setTyped(text);
    const point = parseCoordinates(text);
    if (!point) return;
    move(point);
    setFocus({ ...point, radiusKm: 1.2 });
  };
  const unreadable = typed.trim() !== '' && !parseCoordinates(typed);

  return (
    <Section icon="map-marker-outline" title={`${draft.city}, ${format.country(draft.countryCode)}`}>
      <Field
        label={t('editor.coordinates')}
        value={typed}
        onChangeText={paste}
        autoCorrect={false}
        autoCapitalize="none"
        hint={t('editor.coordinatesHint')}
        error={unreadable ? t('editor.badCoordinates') : faultIn('pin')}
      />
      <MapInset label={t('results.map')} focus={focus} pin={pin} area={area} onPressPoint={move} />
      <ErrorNote error={confirm.error} />
      {area && draft.pinConfirmed ? (
        <Callout tone="good" icon="check" text={t('editor.areaShown')} />
      ) : (
        <Action
          online
          look="tonal"
          label={draft.pinConfirmed ? t('editor.showArea') : t('editor.confirmPin')}
          disabled={unreadable}
          busy={confirm.busy}
          onPress={() => confirm.run({ pin, countryCode: draft.countryCode })}
        />
      )}
    </Section>
  );
}

export function AddressStep(props: StepProps) {
  const { draft, edit, faultIn } = props;
  const { t } = useTranslation();
  const [others, setOthers] = useState<Place[]>([]);
  const [placed, setPlaced] = useState('');

  function choose(place: Place) {
    const { name: city, countryCode, lat, lng } = place;
    setPlaced(placeKey(place));
    edit({
      city,
      countryCode,
      pin: { lat, lng },
      pinConfirmed: false,
      holdAddress: draft.holdAddress || needsProtection(countryCode),
    });
    if (!draft.nightlyPrice) edit({ currency: currencyOfCountry(countryCode) });
  }
  const find = useAct('geocodeAddress', ({ places }) => {
    setOthers(places);
    if (places[0]) choose(places[0]);
  });
  const search = () => find.run({ address: draft.address });
  const alternatives = others.filter((place) => placeKey(place) !== placed);

  return (
    <>
      <Section title={t('editor.where')}>
        <Field
          label={t('steps.address')}
          hint={t('editor.addressHint')}
          value={draft.address}
          onChangeText={(address) => edit({ address, pinConfirmed: false })}
          onSubmitEditing={search}
          limit={limits.address}
          error={faultIn('address')}
          autoComplete="street-address"
        />
        <ErrorNote error={find.error} />
        <Action
          online
          look="tonal"
          icon="magnify"
          label={t('editor.find')}
          disabled={!draft.address.trim()}
          busy={find.busy}
          onPress={search}
        />
        {alternatives.length > 0 && <Note>{t('editor.otherTowns')}</Note>}
        {alternatives.map((place) => (
          <PlaceRow key={placeKey(place)} place={place} onPress={() => choose(place)} />
        ))}
      </Section>
      <LawNotice countryCode={draft.countryCode} />
      {needsProtection(draft.countryCode) && <Note>{t('editor.guarded')}</Note>}
      {draft.pin && <PinSection key={placed} {...props} pin={draft.pin} />}
    </>
  );
}
