import { router } from 'expo-router';
import { useState } from 'react';
import { limits } from '@domain/limits';
import type { Ticket } from '@domain/support/records';
import { Action } from '@/components/Action';
import { Card, Section } from '@/components/Card';
import { Line } from '@/components/Flex';
import { FormSheet } from '@/components/FormSheet';
import { byId, PagedRows } from '@/components/Paged';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { ErrorNote } from '@/components/Status';
import { Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useAct, usePages } from '@/hooks/useOperation';
import { useSession } from '@/stores/session';
import { goToTop } from '@/utils/navigation';
import { useDeskText } from '../locales';
import { useStaff } from '../parts/useStaff';

export function TicketPanel({
  ticket: { id: ticketId, userId, assigneeId, bookingIds, status },
}: {
  ticket: Ticket;
}) {
  const t = useDeskText();
  const format = useFormat();
  const staff = useStaff();
  const uid = useSession((session) => session.uid);
  const notes = usePages('listTicketNotes', { ticketId });
  const [noting, setNoting] = useState(false);
  const [assign, resolve] = [useAct('assignTicket'), useAct('resolveTicket', () => goToTop('/'))];
  const handTo = (to: string | null) => assign.run({ ticketId, from: assigneeId, to });
  return (
    <>
      <Card>
        <Select
          title={t('ticket.with')}
          value={assigneeId}
          options={[null, ...staff.ids]}
          labelOf={(id) => (id ? staff.nameOf(id) : t('ticket.nobody'))}
          onChange={handTo}
        />
        <ErrorNote error={assign.error ?? resolve.error} />
        <Line wrap>
          {assigneeId !== uid && (
            <Action grow online label={t('ticket.take')} busy={assign.busy} onPress={() => handTo(uid)} />
          )}
          {status === 'open' && (
            <Action
              grow
              online
              look="outlined"
              icon="check"
              label={t('ticket.resolve')}
              busy={resolve.busy}
              onPress={() => resolve.run({ ticketId })}
            />
          )}
        </Line>
        <Row
          icon="account-outline"
          title={t('account.title')}
          onPress={() => router.push(`/accounts/${userId}`)}
        />
        {[...bookingIds].reverse().map((id, index) => (
          <Row
            key={id}
            icon="bag-suitcase-outline"
            title={index ? t('ticket.earlierBooking') : t('booking.title')}
            onPress={() => router.push(`/bookings/${id}`)}
          />
        ))}
      </Card>
      <Section title={t('ticket.notes')}>
        <PagedRows pages={notes} keyOf={byId} empty={<Note>{t('ticket.noNotes')}</Note>}>
          {({ body, staffId, createdAt }) => (
            <Row title={body} detail={`${staff.nameOf(staffId)} · ${format.moment(createdAt)}`} />
          )}
        </PagedRows>
        <Action
          online
          look="tonal"
          icon="note-plus-outline"
          label={t('ticket.addNote')}
          onPress={() => setNoting(true)}
        />
      </Section>
      {noting && (
        <FormSheet
          title={t('ticket.addNote')}
          action={t('action.save')}
          operation="addTicketNote"
          toInput={({ body }) => ({ ticketId, body })}
          onClose={() => setNoting(false)}
          fields={{
            body: {
              label: t('ticket.note'),
              hint: t('ticket.noteHint'),
              multiline: true,
              limit: limits.message,
            },
          }}
        />
      )}
    </>
  );
}
