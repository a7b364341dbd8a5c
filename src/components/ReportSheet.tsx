import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { reportReasons, type Report } from '@domain/support/records';
import { flash } from '@/utils/flash';
import { Choice } from './Chips';
import { FormSheet } from './FormSheet';
import { Note } from './Type';

export type Reported = Pick<Report, 'subject' | 'subjectId'>;

export function ReportSheet({ subject, subjectId, onClose }: Reported & { onClose(): void }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Report['reason']>('discrimination');
  return (
    <FormSheet
      title={t(`reportSubjects.${subject}`)}
      action={t('report.send')}
      operation="report"
      onClose={onClose}
      onDone={() => flash(t('report.sent'))}
      fields={{ details: { label: t('report.details'), multiline: true, limit: limits.message } }}
      toInput={({ details }) => ({ subject, subjectId, reason, details })}
    >
      <Note>
        {subject === 'thread' || subject === 'booking' ? t('report.opensThread') : t('report.unseen')}
      </Note>
      <Choice
        label={t('report.reason')}
        options={reportReasons}
        labelOf={(option) => t(`reportReasons.${option}`)}
        value={reason}
        onChange={setReason}
      />
    </FormSheet>
  );
}
