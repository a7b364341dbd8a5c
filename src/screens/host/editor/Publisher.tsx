import { useTranslation } from 'react-i18next';
import { isRefusal, refuse } from '@domain/errors';
import { faultsOf, type Draft, type DraftFault, type EditorStep } from '@domain/listings/draft';
import { Action } from '@/components/Action';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Body, Note } from '@/components/Type';
import { useErrorText } from '@/hooks/useErrorText';
import { act, useTask } from '@/hooks/useOperation';
import { useSession } from '@/stores/session';
import { flash } from '@/utils/flash';
import { goToTop } from '@/utils/navigation';
import { flushDraft } from './useDraft';

interface PublisherProps {
  listingId: string;
  draft: Draft;
  prominent: boolean;
  disabled: boolean;
  onTry(): void;
  onGoTo(step: EditorStep): void;
}

export function Publisher({ listingId, draft, prominent, disabled, onTry, onGoTo }: PublisherProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const hasPledged = useSession(({ user }) => Boolean(user?.pledgedAt));
  const { run, busy, error, reset } = useTask(async (acceptPledge: boolean) => {
    onTry();
    try {
      await flushDraft(listingId);
      if (!hasPledged && !acceptPledge && faultsOf(draft).length === 0) refuse('pledge_required');
      await act('publishListing', { listingId, acceptPledge });
      flash(t('editor.published'));
      goToTop('/host/listings');
    } catch (refusal) {
      if (isRefusal(refusal, 'listing_incomplete', 'pledge_required')) throw refusal;
      flash(errorText(refusal), 'danger');
    }
  });
  const goTo = (step: EditorStep) => {
    reset();
    onGoTo(step);
  };

  return (
    <>
      <Action
        grow
        online
        look={prominent ? 'filled' : 'outlined'}
        label={t('editor.publish')}
        disabled={disabled}
        busy={busy}
        onPress={() => run(false)}
      />
      {isRefusal(error, 'listing_incomplete') && (
        <Sheet title={t('errors.listing_incomplete')} onClose={reset}>
          {(error.facts.faults as DraftFault[]).map(({ step, field, problem }) => (
            <Row
              key={field}
              danger
              icon="alert-circle-outline"
              title={t(`steps.${step}`)}
              detail={t(`faults.${problem}`)}
              onPress={() => goTo(step)}
            />
          ))}
        </Sheet>
      )}
      {isRefusal(error, 'pledge_required') && (
        <Sheet
          title={t('pledge.title')}
          onClose={reset}
          footer={<Action online label={t('pledge.accept')} onPress={() => run(true)} />}
        >
          <Body>{t('pledge.text')}</Body>
          <Note>{t('pledge.shown')}</Note>
        </Sheet>
      )}
    </>
  );
}
