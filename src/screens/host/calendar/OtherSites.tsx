import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal, refuse } from '@domain/errors';
import { limits, MEGABYTE } from '@domain/limits';
import { FILE_SOURCE } from '@domain/listings/calendar';
import type { HostCalendar } from '@domain/operations/hosting';
import { Action, IconAction } from '@/components/Action';
import { Section } from '@/components/Card';
import { CopyAction } from '@/components/CopyAction';
import { Column, Line } from '@/components/Flex';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { ErrorNote } from '@/components/Status';
import { Toggle } from '@/components/Toggle';
import { Small } from '@/components/Type';
import { readTextAt } from '@/device/files';
import { useFormat } from '@/hooks/useFormat';
import { act, useAct, useTask } from '@/hooks/useOperation';
import { fileUrl } from '@/services/files.service';
import { flash } from '@/utils/flash';

export function OtherSites({
  listingId,
  calendar: { feeds, blocks, exportUrl },
}: {
  listingId: string;
  calendar: HostCalendar;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const [remove, sharing] = [useAct('removeCalendarSource'), useAct('setCalendarExport')];
  const importFile = useTask(async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    if ((file.size ?? 0) > limits.calendarMegabytes * MEGABYTE) refuse('calendar_too_large');
    await act('importCalendarFile', { listingId, text: await readTextAt(file.uri) });
    flash(t('sync.imported'));
  });
  const remover = (sourceId: string) => (
    <IconAction icon="close" label={t('common.remove')} onPress={() => remove.run({ listingId, sourceId })} />
  );

  return (
    <Section title={t('sync.title')}>
      {feeds.map(({ id, site, lastSuccessAt, lastError }) => (
        <Column key={id} gap="xs">
          <Row
            icon="sync"
            title={site}
            detail={lastSuccessAt ? t('offline.age', { ago: format.ago(lastSuccessAt) }) : undefined}
            end={remover(id)}
          />
          <ErrorNote error={lastError && new Refusal(lastError)} />
        </Column>
      ))}
      {blocks.some(({ sourceId }) => sourceId === FILE_SOURCE) && (
        <Row icon="file-outline" title={t('sync.file')} end={remover(FILE_SOURCE)} />
      )}
      <ErrorNote error={importFile.error ?? remove.error ?? sharing.error} />
      <Line wrap>
        <Action
          grow
          online
          look="outlined"
          icon="link-plus"
          label={t('sync.addFeed')}
          onPress={() => setAdding(true)}
        />
        <Action
          grow
          online
          look="outlined"
          icon="file-import-outline"
          label={t('sync.importFile')}
          busy={importFile.busy}
          onPress={importFile.run}
        />
      </Line>
      <Toggle
        icon="export-variant"
        title={t('sync.export')}
        detail={t('sync.exportDetail')}
        value={exportUrl !== null}
        disabled={sharing.busy}
        onChange={(enabled) => sharing.run({ listingId, enabled })}
      />
      {exportUrl && (
        <Line>
          <Column grow>
            <Small selectable numberOfLines={1}>
              {fileUrl(exportUrl)}
            </Small>
          </Column>
          <CopyAction label={t('sync.copy')} text={fileUrl(exportUrl)} />
        </Line>
      )}
      {adding && (
        <FormSheet
          title={t('sync.addFeed')}
          action={t('common.save')}
          operation="addCalendarFeed"
          toInput={({ url }) => ({ listingId, url })}
          onClose={() => setAdding(false)}
          fields={{
            url: {
              label: t('sync.address'),
              hint: t('sync.addressHint'),
              inputMode: 'url',
              autoCapitalize: 'none',
              autoCorrect: false,
            },
          }}
        />
      )}
    </Section>
  );
}
