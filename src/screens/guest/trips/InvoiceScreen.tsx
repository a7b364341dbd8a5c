import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@domain/errors';
import { Action } from '@/components/Action';
import { Loaded } from '@/components/Loaded';
import { Skeleton } from '@/components/Skeleton';
import { ErrorNote } from '@/components/Status';
import { OutOfSight } from '@/components/booking/PrivateTrips';
import { Screen } from '@/components/layouts/Screen';
import { PdfView } from '@/components/pdf/PdfView';
import { useIsHidden } from '@/hooks/useInSight';
import { PASSING, useRead, useTask } from '@/hooks/useOperation';
import { call } from '@/services/calls.service';
import { downloadFile, fileUrl } from '@/services/files.service';

export function InvoiceScreen() {
  const { t } = useTranslation();
  const { id: invoiceId } = useLocalSearchParams<{ id: string }>();
  const answer = useRead('openInvoice', { invoiceId }, { ...PASSING, staleTime: Infinity });
  const [failedUrl, setFailedUrl] = useState('');
  const hidden = useIsHidden(answer.data ?? {});
  // The link on show may have run out by now, so saving asks for a new one.
  const save = useTask(async () => {
    const { pdfUrl, number } = await call('openInvoice', { invoiceId });
    await downloadFile(pdfUrl, `${number}.pdf`, 'application/pdf');
  });
  const footer = answer.data && !hidden && (
    <>
      <ErrorNote error={save.error} />
      <Action online icon="download" label={t('invoices.download')} busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <Screen
      fixed
      title={t('invoices.document')}
      subtitle={hidden ? undefined : (answer.data?.number ?? '')}
      parent="/trips"
      footer={footer}
    >
      <Loaded
        skeleton={<Skeleton padded height={480} count={1} />}
        answer={
          failedUrl === answer.data?.pdfUrl
            ? { ...answer, data: undefined, error: new Refusal('unexpected') }
            : answer
        }
      >
        {({ pdfUrl }) =>
          hidden ? (
            <OutOfSight />
          ) : (
            <PdfView
              url={fileUrl(pdfUrl)}
              label={t('invoices.document')}
              onError={() => setFailedUrl(pdfUrl)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
