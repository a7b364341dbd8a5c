import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from './Action';
import { Body } from './Type';

// Enough letters to fill the lines shown on the widest page.
const FOLD_FROM = 600;
const LINES_SHOWN = 6;

/** A text that starts folded if it would push the rest of the page out of sight. */
export function LongText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (text.length < FOLD_FROM) return <Body>{text}</Body>;
  return (
    <>
      <Body numberOfLines={unfolded ? undefined : LINES_SHOWN}>{text}</Body>
      <Action
        look="text"
        label={unfolded ? t('common.readLess') : t('common.readMore')}
        onPress={() => setUnfolded(!unfolded)}
      />
    </>
  );
}
