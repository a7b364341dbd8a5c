import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader says neither an alert nor a changed text by itself. */
export function Spoken({ text, atOnce }: { text: string; atOnce: boolean }) {
  const said = useRef(atOnce ? '' : text);
  useEffect(() => {
    if (text && text !== said.current) AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);
  return null;
}
