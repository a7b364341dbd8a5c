import { useTranslation } from 'react-i18next';
import { sumOf } from '@domain/money/amounts';
import { convert, type Money } from '@domain/money/currencies';
import { worthOfPoints } from '@domain/money/points';
import type { ResultOf } from '@domain/operations';
import { Card, Hero, Section } from '@/components/Card';
import { alongWith, Loaded } from '@/components/Loaded';
import { byId, PagedRows, type Pages } from '@/components/Paged';
import { Row } from '@/components/Row';
import { SettingToggle } from '@/components/SettingToggle';
import { Body, Bold, Figure, Note } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { useDisplayCurrency, useFormat } from '@/hooks/useFormat';
import { useInSight } from '@/hooks/useInSight';
import { usePages, useRead } from '@/hooks/useOperation';
import type { MemberProps } from '@/screens/membersOnly';
import { Cashback } from './Cashback';
import { Vouchers } from './Vouchers';

function Given({ title, amounts }: { title: string; amounts: Money[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = useDisplayCurrency();
  const [first = { amount: 0, currency: own }, ...others] = amounts;
  const together = format.money(
    sumOf(amounts, ({ amount, currency }) => convert(amount, currency, own)),
    own,
  );
  return (
    <Row
      title={title}
      end={
        <Bold firm>
          {others.length ? t('stay.about', { amount: together }) : format.money(first.amount, first.currency)}
        </Bold>
      }
    />
  );
}

function Ledger({ pages }: { pages: Pages<ResultOf<'listPoints'>['items'][number]> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const inSight = useInSight();
  return (
    <Section title={t('rewards.history')}>
      <PagedRows
        pages={{ ...pages, data: pages.data?.filter(inSight) }}
        keyOf={byId}
        empty={<Note>{t('rewards.noHistory')}</Note>}
      >
        {({ delta, reason, tripled, createdAt }) => (
          <Row
            title={t(`pointReasons.${tripled ? 'earn_bonus' : reason}`)}
            detail={format.moment(createdAt)}
            end={
              <Bold
                firm
                tone={delta > 0 ? 'good' : undefined}
              >{`${delta > 0 ? '+' : '−'}${format.number(Math.abs(delta))}`}</Bold>
            }
          />
        )}
      </PagedRows>
    </Section>
  );
}

export function RewardsScreen({ user: { pointsBalance } }: MemberProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useDisplayCurrency();
  const inSight = useInSight();
  const answer = useRead('getRewards', {});
  const ledger = usePages('listPoints', {});
  const toCome = sumOf(answer.data?.toCome.filter(inSight) ?? [], ({ points }) => points);
  return (
    <Screen title={t('rewards.title')}>
      <Hero>
        <Figure>{t('rewards.points', { count: pointsBalance })}</Figure>
        <Body quiet>
          {t('rewards.worth', {
            amount: format.money(worthOfPoints(Math.max(0, pointsBalance), currency), currency),
          })}
        </Body>
      </Hero>
      <Loaded answer={alongWith(answer, ledger)}>
        {({ givenByMe, givenByAll }) => (
          <>
            <Card>
              {toCome > 0 && (
                <Row
                  icon="timer-sand"
                  title={t('rewards.toCome', { points: toCome })}
                  detail={t('rewards.toComeWhen')}
                />
              )}
              <SettingToggle
                setting="redeemOnNextTrip"
                icon="bag-suitcase-outline"
                title={t('rewards.nextTrip')}
                detail={t('rewards.nextTripDetail')}
              />
            </Card>
            <Ledger pages={ledger} />
            <Vouchers />
            <Cashback balance={pointsBalance} />
            <Section icon="hand-heart-outline" title={t('rewards.given')}>
              <Given title={t('rewards.givenByMe')} amounts={givenByMe} />
              <Given title={t('rewards.givenByAll')} amounts={givenByAll} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
