import { useState } from 'react';
import { limits } from '@domain/limits';
import { exponentOf, type Currency } from '@domain/money/currencies';
import type { VoucherOffer } from '@domain/rewards/records';
import { Action, IconAction } from '@/components/Action';
import { Section } from '@/components/Card';
import { CurrencySelect } from '@/components/CurrencySelect';
import { Column, Line } from '@/components/Flex';
import { amountIn, FormSheet } from '@/components/FormSheet';
import { alongWith, Loaded } from '@/components/Loaded';
import { byId, PagedRows, type Pages } from '@/components/Paged';
import { ErrorNote } from '@/components/Status';
import { Toggle } from '@/components/Toggle';
import { Note } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useAct, usePages, useRead } from '@/hooks/useOperation';
import { flash } from '@/utils/flash';
import { useDeskText } from '../locales';

function Offers({ pages }: { pages: Pages<VoucherOffer> }) {
  const t = useDeskText();
  const format = useFormat();
  const activate = useAct('setOfferActive');
  const [currency, setCurrency] = useState<Currency | null>(null);
  const [stocking, setStocking] = useState<string | null>(null);
  return (
    <Section title={t('offers.title')}>
      <ErrorNote error={activate.error} />
      <PagedRows pages={pages} keyOf={byId} empty={<Note>{t('offers.none')}</Note>}>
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
          <CurrencySelect
            title={t('offers.currency')}
            value={currency}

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
  const offers = usePages('listAllOffers', {});
  const [answer, feature] = [useRead('listAllDestinations', {}), useAct('setFeatured')];
  return (
    <Screen title={t('catalogue.title')}>
      <Loaded answer={alongWith(answer, offers)}>
        {({ destinations }) => (
          <>
            <Offers pages={offers} />
            <Section title={t('catalogue.featured')}>
              <ErrorNote error={feature.error} />
              <PagedRows
                pages={{ data: destinations }}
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
          </>
        )}
      </Loaded>
    </Screen>
  );
}
