import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRefusal } from '@domain/errors';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/stores/network';
import { space, type Tone } from '@/theme';
import { Action } from './Action';
import { Column } from './Flex';
import { IconDisc, type IconName } from './Icon';
import { Skeleton } from './Skeleton';
import { Body, Title } from './Type';

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function Empty({ icon, title, text, tone, children }: EmptyProps) {
  return (
    <Column role={tone === 'bad' ? 'alert' : undefined} style={styles.empty}>
      <IconDisc name={icon} size={80} tone={tone} />
      <Title centred>{title}</Title>
      {text ? (
        <Body quiet centred>
          {text}
        </Body>
      ) : null}
      {children}
    </Column>
  );
}

export interface Answer<Data> {
  data: Data | undefined;
  error?: unknown;
  refetch?(): unknown;
}

/** Holds an answer back until the others on its page have come too, so that the page appears in one piece. */
export function alongWith<Data>(answer: Answer<Data>, ...others: Answer<unknown>[]): Answer<Data> {
  const missing = [answer, ...others].filter(({ data }) => data === undefined);
  if (missing.length === 0) return answer;
  return {
    data: undefined,
    error: missing.find(({ error }) => error)?.error,
    refetch: () => missing.forEach(({ refetch }) => refetch?.()),
  };
}

interface LoadedProps<Data> {
  answer: Answer<Data>;
  children(data: Data): ReactNode;
  skeleton?: ReactNode;
}

export const isGone = (error: unknown): boolean =>
  isRefusal(error, 'not_found', 'listing_unavailable', 'forbidden');

/** Shows an answer, or why there is none yet: loading, offline or refused. */
export function Loaded<Data>({
  answer: { data, error, refetch },
  children,
  skeleton = <Skeleton />,
}: LoadedProps<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();

  if (isGone(error))
    return <Empty icon="magnify-remove-outline" title={t('common.gone')} text={errorText(error)} />;
  if (data !== undefined) return children(data);
  if (!online)
    return (
      <Empty
        icon="cloud-off-outline"
        tone="waiting"
        title={t('offline.title')}
        text={t('offline.nothingSaved')}
      />
    );
  if (!error) return skeleton;
  return (
    <Empty icon="alert-circle-outline" tone="bad" title={t('common.failed')} text={errorText(error)}>
      {refetch && <Action look="tonal" icon="refresh" label={t('common.retry')} onPress={refetch} />}
    </Empty>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 420,
    paddingVertical: space.xl,
    paddingHorizontal: space.l,
  },
});
