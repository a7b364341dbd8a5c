import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { Section } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { Note } from '@/components/Type';
import { useRead } from '@/hooks/useOperation';

export function Invoices({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const answer = useRead('listInvoices', { bookingId });
  const [editing, setEditing] = useState(false);
  const billing = answer.data?.invoices[0]?.billing;
  return (
    <Section title={t('invoices.title')}>
      <Loaded answer={answer} skeleton={<Skeleton height={44} count={2} />}>
        {({ invoices }) =>
          invoices.map(({ id, kind, number }) => (
            <Row
              key={id}
              icon="file-document-outline"
              title={t(`invoice.${kind}`)}
              detail={number}
              onPress={() => router.push(`/invoices/${id}`)}
            />
          ))
        }
      </Loaded>
      {billing && (
        <Row
          icon="card-account-details-outline"
          title={t('invoices.billing')}
          detail={[billing.name, billing.company, billing.taxId].filter(Boolean).join(' · ')}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && (
        <FormSheet
          title={t('invoices.billing')}
          action={t('common.save')}
          operation="setBilling"
          onClose={() => setEditing(false)}
          toInput={(typed) => ({ bookingId, billing: typed })}
          fields={{
            name: { label: t('invoices.name'), defaultValue: billing?.name, limit: limits.shortText },
            company: {
              label: t('invoices.company'),
              defaultValue: billing?.company,
              limit: limits.shortText,
            },
            taxId: { label: t('invoices.taxId'), defaultValue: billing?.taxId, limit: limits.name },
          }}
        >
          <Note>{t('invoices.billingWhy')}</Note>
        </FormSheet>
      )}
    </Section>
  );
}
