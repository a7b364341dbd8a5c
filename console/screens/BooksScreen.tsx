import { router } from 'expo-router';
import type { MoneyLine } from '@domain/operations/staff';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { Line } from '@/components/Flex';
import { Loaded } from '@/components/Loaded';
import { byId, PagedRows } from '@/components/Paged';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { ErrorNote, Pill } from '@/components/Status';
import { Note } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useAct, usePages, useRead } from '@/hooks/useOperation';
import { useDeskText } from '../locales';
import words from '../locales/en.json';

const skeleton = <Skeleton height={20} count={1} />;

function Reconciliation() {
  const t = useDeskText();
  const format = useFormat();
  return (
    <Section title={t('books.reconciliation')}>
      <Loaded answer={useRead('getReconciliation', {})} skeleton={skeleton}>
        {({ latest }) =>
          latest ? (
            <>
              <Line wrap>
                <Pill
                  tone={latest.total ? 'bad' : 'good'}
                  label={t('books.findings', { count: latest.total })}
                />
                <Note>{format.moment(latest.ranAt)}</Note>
              </Line>
              {latest.findings.map(({ problem, subjectId }, index) => (
                <Row
                  key={index}
                  icon="alert-circle-outline"
                  title={t(`problems.${problem as keyof typeof words.problems}`)}
                  detail={subjectId}
                />
              ))}
            </>
          ) : (
            <Note>{t('books.notRun')}</Note>
          )
        }
      </Loaded>
    </Section>
  );
}

export function BooksScreen() {
  const t = useDeskText();
  const format = useFormat();
  const [stuck, donations, retry] = [
    useRead('listStuckPayments', {}),
    usePages('listDonations', {}),
    useAct('retryPayment'),
  ];
  const rowOf = ({ amount, currency, reference, at }: MoneyLine) => ({
    title: format.money(amount, currency, true),
    detail: `${reference} · ${format.moment(at)}`,
  });
  return (
    <Screen title={t('books.title')}>
      <Reconciliation />
      <Section title={t('books.stuck')}>
        <ErrorNote error={retry.error} />
        <Loaded answer={stuck} skeleton={skeleton}>
          {({ holds, bookings }) => (
            <>
              <Note>{holds.length + bookings.length ? t('books.retried') : t('books.noneStuck')}</Note>
              {holds.map((line) => (
                <Row key={line.id} icon="timer-sand" {...rowOf(line)} />
              ))}
              {bookings.map((line) => (
                <Row
                  key={line.id}
                  icon="cash-sync"
                  {...rowOf(line)}
                  end={
                    <Action
                      online
                      look="tonal"
                      label={t('books.retry')}
                      disabled={retry.busy}
                      onPress={() => retry.run({ bookingId: line.id })}
                    />
                  }
                />
              ))}
            </>
          )}
        </Loaded>
      </Section>
      <Section title={t('books.donations')}>
        <Line wrap>
          {donations.lastPage?.totals.map(({ amount, currency }) => (
            <Pill
              key={currency}
              tone="good"
              icon="hand-heart-outline"
              label={format.money(amount, currency, true)}
            />
          ))}
        </Line>
        <PagedRows pages={donations} keyOf={byId} empty={<Note>{t('books.noDonations')}</Note>}>
          {(line) => <Row {...rowOf(line)} onPress={() => router.push(`/bookings/${line.id}`)} />}
        </PagedRows>
      </Section>
    </Screen>
  );
}
