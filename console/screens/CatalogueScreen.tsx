import { useState } from 'react';
import { limits } from '@domain/limits';
import { currencyCodes, exponentOf, type Currency } from '@domain/money/currencies';
import { Action, IconAction } from '@/components/Action';
import { Section } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { amountIn, FormSheet } from '@/components/FormSheet';
import { Screen } from '@/components/layouts/Screen';
import { byId, PagedRows } from '@/components/Paged';
import { Toggle } from '@/components/Row';
import { Select } from '@/components/Select';
import { ErrorNote } from '@/components/Status';
import { Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useAct, usePages, useRead } from '@/hooks/useOperation';
import { flash } from '@/utils/flash';
import { useDeskText } from '../locales';

function Offers() {
  const t = useDeskText();
  const format = useFormat();
  const activate = useAct('setOfferActive');
  const [currency, setCurrency] = useState<Currency | null>(null);
  const [stocking, setStocking] = useState<string | null>(null);
  return (
    <Section title={t('offers.title')}>
      <ErrorNote error={activate.error} />
      <PagedRows pages={usePages('listAllOffers', {})} keyOf={byId} empty={<Note>{t('offers.none')}</Note>}>
        {(offer) => (
          <Line>
            <Column grow>
              <Toggle
                title={`${format.money(offer.valueMinor, offer.currency)} · ${offer.partnerName}`}
                value={offer.active}
                onChange={(active) => activate.run({ offerId: offer.id, active })}
                detail={t('offers.stock', { points: offer.pointsCost, remaining: offer.remaining })}
              />
            </Column>
            <IconAction
              icon="playlist-plus"
              label={t('offers.addCodes')}
              onPress={() => setStocking(offer.id)}
            />
          </Line>
        )}
      </PagedRows>
      <Action online look="tonal" icon="plus" label={t('offers.new')} onPress={() => setCurrency('EUR')} />
      {currency && (
        <FormSheet
          title={t('offers.new')}
          action={t('action.save')}
          operation="createOffer"
          onClose={() => setCurrency(null)}
          onDone={({ offerId }) => setStocking(offerId)}
          toInput={({ partnerName, pointsCost, valueMinor }) => ({
            partnerName,
            currency,
            pointsCost: amountIn(pointsCost, 0),
            valueMinor: amountIn(valueMinor, exponentOf(currency)),
          })}
          fields={{
            partnerName: { label: t('offers.partner'), limit: limits.name },
            valueMinor: { label: t('offers.value'), error: t('action.badAmount') },
            pointsCost: { label: t('offers.cost') },
          }}
        >
          <Select
            title={t('offers.currency')}
            value={currency}
            options={currencyCodes}
            onChange={setCurrency}
          />
        </FormSheet>
      )}
      {stocking && (
        <FormSheet
          title={t('offers.addCodes')}
          action={t('action.save')}
          operation="addVoucherCodes"
          onClose={() => setStocking(null)}
          onDone={({ added }) => flash(t('offers.added', { added }))}
          toInput={({ codes }) => ({
            offerId: stocking,
            codes: codes.split(/[\n,;\t]/).filter((code) => code.trim()),
          })}
          fields={{
            codes: {
              label: t('offers.codes'),
              multiline: true,
              hint: t('offers.codesHint'),
              error: t('offers.codesHint'),
            },
          }}
        />
      )}
    </Section>
  );
}

export function CatalogueScreen() {
  const t = useDeskText();
  const format = useFormat();
  const [answer, feature] = [useRead('listAllDestinations', {}), useAct('setFeatured')];
  return (
    <Screen title={t('catalogue.title')}>
      <Offers />
      <Section title={t('catalogue.featured')}>
        <ErrorNote error={feature.error} />
        <PagedRows
          pages={{ ...answer, data: answer.data?.destinations }}
          keyOf={byId}
          empty={<Note>{t('catalogue.noDestinations')}</Note>}
        >
          {({ id, name, countryCode, featured }) => (
            <Toggle
              title={name}
              detail={format.country(countryCode)}
              value={featured}
              onChange={(on) => feature.run({ destinationId: id, featured: on })}
            />
          )}
        </PagedRows>
      </Section>
    </Screen>
  );
}
