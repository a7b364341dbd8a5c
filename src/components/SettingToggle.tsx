import type { UserSettings } from '@domain/accounts/user';
import { useTask } from '@/hooks/useOperation';
import { updateProfile } from '@/services/profile.service';
import { useOnline } from '@/stores/network';
import { useSession } from '@/stores/session';
import type { Labelled } from './Row';
import { ErrorNote } from './Status';
import { Toggle } from './Toggle';

export function SettingToggle({
  setting,
  disabled,
  ...row
}: Labelled & { setting: keyof UserSettings; disabled?: boolean }) {
  const stored = useSession(({ user }) => user?.settings[setting] ?? false);
  const online = useOnline();
  const save = useTask((on: boolean) => updateProfile({ settings: { [setting]: on } }));
  return (
    <>
      <Toggle
        {...row}
        value={save.busy ? Boolean(save.input) : stored}
        disabled={disabled || !online}
        onChange={save.run}
      />
      <ErrorNote error={save.error} />
    </>
  );
}
