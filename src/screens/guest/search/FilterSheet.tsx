import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { amenities, stayKinds, stayStyles } from '@domain/listings/catalogue';
import { Action } from '@/components/Action';
import { Choice, MultiChoice } from '@/components/Chips';
import { Field } from '@/components/Field';
import { Line } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { Strong } from '@/components/Type';
import type { Circle } from '@/components/map/types';
import { iconOfAmenity, iconOfKind } from '@/components/stay/icons';
import { useDebounced } from '@/hooks/useDebounced';
import { useDisplayCurrency, useFormat } from '@/hooks/useFormat';
import { PASSING, useRead } from '@/hooks/useOperation';
import { criteriaIn, decodeChoices, encodeChoices, noFilters, priceIn, type Params } from './params';

const listedAmenities = amenities.filter((name) => name !== 'clothing_optional');

interface FilterSheetProps {
  params: Params;
  circle: Circle;
  onApply(params: Params): void;
  onClose(): void;
}

export function FilterSheet({ params, circle, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ownCurrency = useDisplayCurrency();
  const [draft, setDraft] = useState<Params>({ ...params, currency: params.currency ?? ownCurrency });
  const change = (changes: Params) => setDraft((now) => ({ ...now, ...changes }));
  const total = useRead('searchStays', criteriaIn(useDebounced(draft, 150), circle), {
    ...PASSING,
    placeholderData: keepPreviousData,
  }).data?.total;

  const price = (end: 'min' | 'max', label: string) => {
    const fault = priceIn(draft, end)?.fault;
    return (
      <Field
        grow
        label={label}
        inputMode="decimal"
        value={draft[end] ?? ''}
        onChangeText={(typed) => change({ [end]: typed || undefined })}
        error={fault && t(`faults.${fault}`)}
      />
    );
  };
  const flag = (name: string) => ({
    value: Boolean(draft[name]),
    onChange: (on: boolean) => change({ [name]: on ? '1' : undefined }),
  });
  const clothing: Record<string, string> = { 1: t('filters.required'), 0: t('filters.leftOut') };
  const footer = (
    <Line>
      <Action look="text" label={t('filters.clear')} onPress={() => change(noFilters)} />
      <Action
        grow
        disabled={Boolean(priceIn(draft, 'min')?.fault ?? priceIn(draft, 'max')?.fault)}
        onPress={() => onApply(draft)}
        label={total === undefined ? t('filters.apply') : t('filters.show', { count: total })}
      />
    </Line>
  );

  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <Strong>{t('filters.price', { currency: draft.currency })}</Strong>
      <Line top>
        {price('min', t('filters.min'))}
        {price('max', t('filters.max'))}
      </Line>
      <Strong>{t('filters.kind')}</Strong>
      <MultiChoice
        label={t('filters.kind')}
        options={stayKinds}
        labelOf={(kind) => t(`kinds.${kind}`)}
        iconOf={(kind) => iconOfKind[kind]}
        value={decodeChoices(stayKinds, draft.kinds)}
        onChange={(kinds) => change({ kinds: encodeChoices(stayKinds, kinds) })}
      />
      <Strong>{t('filters.style')}</Strong>
      <MultiChoice
        label={t('filters.style')}
        options={stayStyles}
        labelOf={(style) => t(`styles.${style}`)}
        value={decodeChoices(stayStyles, draft.styles)}
        onChange={(styles) => change({ styles: encodeChoices(stayStyles, styles) })}
      />
      <Strong>{t('stay.amenities')}</Strong>
      <MultiChoice
        label={t('stay.amenities')}
        options={listedAmenities}
        labelOf={(name) => t(`amenities.${name}`)}
        iconOf={(name) => iconOfAmenity[name]}
        value={decodeChoices(amenities, draft.amenities)}
        onChange={(names) => change({ amenities: encodeChoices(amenities, names) })}
      />
      <Strong>{t('amenities.clothing_optional')}</Strong>
      <Choice
        fill
        label={t('amenities.clothing_optional')}
        options={['', '1', '0'] as string[]}
        labelOf={(option) => clothing[option] ?? t('filters.any')}
        value={draft.co ?? ''}
        onChange={(co) => change({ co: co || undefined })}
      />
      <Strong>{t('filters.rating')}</Strong>
      <Choice
        fill
        label={t('filters.rating')}
        options={['', '4', '4.5', '4.8'] as string[]}
        labelOf={(option) => (option ? `${format.rating(Number(option))}+` : t('filters.any'))}
        value={draft.rating ?? ''}
        onChange={(rating) => change({ rating: rating || undefined })}
      />
      <Toggle icon="lightning-bolt" title={t('filters.instant')} {...flag('instant')} />
      <Toggle icon="home-heart" title={t('stay.owned')} {...flag('owned')} />
      <Toggle icon="teddy-bear" title={t('stay.children')} {...flag('children')} />
    </Sheet>
  );
}
