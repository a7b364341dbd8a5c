import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { languages, type Language } from '@domain/accounts/user';
import { useRuntime } from '@/config/runtime';
import { speak } from '@/locales';
import { keepOfflineCopy, loadOfflineCopy } from '@/services/cache.service';
import { connectFirebase } from '@/services/firebase';
import { watchNetwork } from '@/services/network.service';
import { watchProfile } from '@/services/profile.service';
import { watchSession } from '@/services/session.service';
import { loadStores } from '@/stores/create';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { fontFiles, iconFont } from '@/theme/fonts';
import { useSignOut } from './useSignOut';

function useLanguage(): Language {
  const chosen = usePreferences(({ language }) => language);
  const onDevice = useLocales().flatMap(({ languageCode }) =>
    languages.filter((language) => language === languageCode),
  );
  return chosen === 'auto' ? (onDevice[0] ?? 'en') : chosen;
}

/** Connects, restores what was saved and follows the session. Says when there is enough to draw a screen. */
export function useStartUp(): boolean {
  const { backend } = useRuntime();
  const [restored, setRestored] = useState(false);
  const [translated, setTranslated] = useState(false);
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  // Too large to wait for, but asked for now: in a browser, a font that is added later makes the others load again.
  useFonts(iconFont);
  const uid = useSession((session) => session.uid);
  const language = useLanguage();
  const signOut = useSignOut();

  useEffect(() => {
    connectFirebase(backend);
    void loadStores()
      .then(loadOfflineCopy)
      .then(() => setRestored(true));
    return watchNetwork();
  }, [backend]);

  useEffect(() => (restored ? keepOfflineCopy() : undefined), [restored]);

  useEffect(() => {
    if (restored) void Promise.allSettled([speak(language)]).then(() => setTranslated(true));
  }, [restored, language]);

  const ready = translated && (fontsLoaded || fontsFailed !== null);
  useEffect(() => {
    if (!ready || !uid) return;
    const stops = [
      watchSession(uid, signOut),
      watchProfile(uid, (user) => useSession.setState((now) => (now.uid === uid ? { user } : now))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [ready, uid, signOut]);

  return ready;
}
