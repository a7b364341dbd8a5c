import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { tipCategories } from '@domain/listings/catalogue';
import type { HostTip } from '@domain/listings/listing';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { Field } from '@/components/Field';
import { Note } from '@/components/Type';
import { iconOfTip } from '@/components/stay/icons';
import { HourSelect } from './HourSelect';
import type { StepProps } from './useDraft';

type TextField =
  'title' | 'description' | 'houseRules' | 'accessNotes' | 'arrivalNotes' | 'registrationNumber';

export function DescriptionStep({ draft, edit, faultIn }: StepProps) {
  const { t } = useTranslation();
  const { tips } = draft;
  const bind = (field: TextField) => ({
    value: draft[field],
    error: faultIn(field),
    onChangeText: (text: string) => edit({ [field]: text }),
  });
  const editTip = (index: number, changes: Partial<HostTip>) =>
    edit({ tips: tips.map((tip, place) => (place === index ? { ...tip, ...changes } : tip)) });
  return (
    <>
      <Section title={t('editor.describe')}>
        <Field label={t('editor.title')} limit={limits.title} {...bind('title')} />
        <Field multiline label={t('steps.description')} limit={limits.description} {...bind('description')} />
        <Field multiline label={t('stay.houseRules')} limit={limits.notes} {...bind('houseRules')} />
        <Field
          multiline
          label={t('stay.access')}
          hint={t('editor.accessHint')}
          limit={limits.notes}
          {...bind('accessNotes')}
        />
        <Field
          label={t('editor.registration')}
          hint={t('editor.registrationHint')}
          limit={limits.name}
          {...bind('registrationNumber')}
        />
      </Section>
      <Section title={t('editor.arrival')}>
        <HourSelect
          title={t('editor.arriveFrom')}
          value={draft.checkInHour}
          onChange={(checkInHour) => edit({ checkInHour })}
        />
        <HourSelect
          title={t('editor.leaveBy')}
          value={draft.checkOutHour}
          onChange={(checkOutHour) => edit({ checkOutHour })}
        />
        <Field
          multiline
          label={t('booking.arrivalNotes')}
          hint={t('editor.arrivalHint')}
          limit={limits.notes}
          {...bind('arrivalNotes')}
        />
      </Section>
      {tips.map((tip, index) => (
        <Section key={index} title={t('editor.tip', { number: index + 1 })}>
          <Choice
            label={t('editor.tipCategory')}
            options={tipCategories}
            labelOf={(name) => t(`tipCategories.${name}`)}
            iconOf={(name) => iconOfTip[name]}
            value={tip.category}
            onChange={(category) => editTip(index, { category })}
          />
          <Field
            label={t('editor.tipTitle')}
            limit={limits.tipTitle}
            value={tip.title}
            onChangeText={(title) => editTip(index, { title })}
          />
          <Field
            multiline
            label={t('editor.tipBody')}
            limit={limits.tipBody}
            value={tip.body}
            onChangeText={(body) => editTip(index, { body })}
          />
          <Action
            danger
            look="text"
            label={t('common.remove')}
            onPress={() => edit({ tips: tips.filter((other) => other !== tip) })}
          />
        </Section>
      ))}
      {faultIn('tips') && (
        <Note role="alert" tone="bad">
          {faultIn('tips')}
        </Note>
      )}
      {tips.length < limits.tips && (
        <Action
          look="outlined"
          icon="lightbulb-outline"
          label={t('editor.addTip')}
          onPress={() => edit({ tips: [...tips, { category: 'food', title: '', body: '' }] })}
        />
      )}
    </>
  );
}
