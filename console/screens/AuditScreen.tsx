import { Card } from '@/components/Card';
import { Empty } from '@/components/Loaded';
import { byId, PagedRows } from '@/components/Paged';
import { Row } from '@/components/Row';
import { Screen } from '@/components/layouts/Screen';
import { useFormat } from '@/hooks/useFormat';
import { usePages } from '@/hooks/useOperation';
import { useDeskText } from '../locales';
import words from '../locales/en.json';
import { useStaff } from '../parts/useStaff';

export function AuditScreen() {
  const t = useDeskText();
  const format = useFormat();
  const staff = useStaff();
  return (
    <Screen title={t('audit.title')}>
      <Card>
        <PagedRows
          pages={usePages('listAudit', {})}
          keyOf={byId}
          empty={<Empty icon="history" title={t('audit.none')} />}
        >
          {({ staffId, action, outcome, targets, details, createdAt }) => (
            <Row
              danger={outcome !== 'done'}
              icon={outcome === 'done' ? 'check' : 'alert-circle-outline'}
              title={`${staff.nameOf(staffId)} · ${t(`auditActions.${action as keyof typeof words.auditActions}`)}`}
              detail={[
                format.moment(createdAt),
                outcome !== 'done' && t('audit.failed', { outcome }),
                details,
                ...targets,
              ]
                .filter(Boolean)
                .join(' · ')}
            />
          )}
        </PagedRows>
      </Card>
    </Screen>
  );
}
