import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Report } from '@domain/support/records';
import { Card, Section } from '@/components/Card';
import { Line } from '@/components/Flex';
import { Screen } from '@/components/layouts/Screen';
import { Empty } from '@/components/Loaded';
import { byId, PagedRows } from '@/components/Paged';
import { Row } from '@/components/Row';
import { Callout, Pill } from '@/components/Status';
import { Body, Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { usePages } from '@/hooks/useOperation';
import { useDeskText } from '../locales';
import { ReasonedAction } from '../parts/ReasonedAction';

function ReportCard({ report }: { report: Report }) {
  const [t, { t: appText }] = [useDeskText(), useTranslation()];
  const format = useFormat();
  const { subject, listingId, threadId, reporterId } = report;
  return (
    <Card>
      <Line wrap>
        <Pill tone="bad" label={appText(`reportReasons.${report.reason}`)} />
        <Note>{`${t(`subjects.${subject}`)} · ${format.moment(report.createdAt)}`}</Note>
      </Line>
      {report.excerpt ? <Callout tone="neutral" icon="format-quote-open" text={report.excerpt} /> : null}
      {report.details ? <Body>{report.details}</Body> : null}
      <Row
        icon="account-outline"
        title={t('reports.reporter')}
        onPress={() => router.push(`/accounts/${reporterId}`)}
      />
      <Row
        icon="account-alert-outline"
        title={t('reports.accused')}
        onPress={() => router.push(`/accounts/${report.accusedId}`)}
      />
      {subject === 'booking' && (
        <Row
          icon="bag-suitcase-outline"
          title={t('booking.title')}
          onPress={() => router.push(`/bookings/${report.subjectId}`)}
        />
      )}
      {threadId && (
        <Row
          icon="message-text-outline"
          title={t('booking.thread')}
          onPress={() => router.push(`/threads/${threadId}?reporter=${reporterId}`)}
        />
      )}
      <Line wrap>
        <ReasonedAction label={t('reports.close')} operation="closeReport" input={{ reportId: report.id }} />
        {listingId && (
          <ReasonedAction
            danger
            label={t('reports.takeDown')}
            effect={t('reports.takeDownEffect')}
            operation="setTakenDown"
            input={{ listingId, takenDown: true }}
          />
        )}
        {subject === 'review' && (
          <ReasonedAction
            danger
            label={t('reports.removeReview')}
            operation="removeReview"
            input={{ reviewId: report.subjectId }}
          />
        )}
      </Line>
    </Card>
  );
}

export function ReportsScreen() {
  const t = useDeskText();
  const takenDown = usePages('listTakenDown', {});
  return (
    <Screen title={t('reports.title')}>
      <PagedRows
        pages={usePages('listReports', {})}
        keyOf={byId}
        empty={<Empty icon="check" tone="good" title={t('reports.none')} />}
      >
        {(report) => <ReportCard report={report} />}
      </PagedRows>
      {Boolean(takenDown.data?.length) && (
        <Section title={t('reports.takenDown')}>
          <PagedRows pages={takenDown} keyOf={byId} empty={null}>
            {({ id, title }) => (
              <Row
                title={title}
                end={
                  <ReasonedAction
                    label={t('reports.allow')}
                    operation="setTakenDown"
                    input={{ listingId: id, takenDown: false }}
                  />
                }
              />
            )}
          </PagedRows>
        </Section>
      )}
    </Screen>
  );
}
