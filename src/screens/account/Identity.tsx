import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '@domain/limits';
import { Action, IconAction } from '@/components/Action';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Field } from '@/components/Field';
import { Column, Line } from '@/components/Flex';
import { Avatar } from '@/components/Photo';
import { ErrorNote } from '@/components/Status';
import { Headline, Note } from '@/components/Type';
import { pickPhotos, preparePhoto } from '@/device/photos';
import { act, useAct, useTask } from '@/hooks/useOperation';
import type { MemberProps } from '@/screens/membersOnly';
import { updateProfile } from '@/services/profile.service';

function IdentitySheet({ user, onClose }: MemberProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(user.displayName);
  const [pronouns, setPronouns] = useState(user.pronouns);
  return (
    <ConfirmSheet
      title={t('profile.edit')}
      action={t('common.save')}
      onClose={onClose}
      onConfirm={() => updateProfile({ displayName: name.trim(), pronouns: pronouns.trim() })}
    >
      <Field
        label={t('profile.name')}
        hint={t('signIn.nameWhy')}
        value={name}
        onChangeText={setName}
        maxLength={limits.name}
        autoComplete="off"
      />
      <Field
        label={t('profile.pronouns')}
        value={pronouns}
        onChangeText={setPronouns}
        maxLength={limits.pronouns}
        autoCapitalize="none"
      />
    </ConfirmSheet>
  );
}

export function Identity({ user }: MemberProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  // The picker must not open from a sheet: iOS freezes if the lock hides a sheet that has a picker over it.
  const removePhoto = useAct('removeProfilePhoto');
  const addPhoto = useTask(async () => {
    const [uri] = await pickPhotos(1);
    if (uri) await act('setProfilePhoto', { base64: await preparePhoto(uri) });
  });
  return (
    <>
      <Line gap="m" style={styles.photo}>
        <IconAction
          look="outlined"
          icon="camera-outline"
          label={t('profile.choosePhoto')}
          disabled={addPhoto.busy}
          onPress={addPhoto.run}
        />
        <Avatar size={88} person={{ name: user.displayName, photoUrl: user.photoUrl }} />
        <IconAction
          look="outlined"
          icon="pencil-outline"
          label={t('profile.edit')}
          onPress={() => setEditing(true)}
        />
      </Line>
      <Column gap="none">
        <Headline centred>{user.displayName || t('profile.noName')}</Headline>
        {user.pronouns ? <Note centred>{user.pronouns}</Note> : null}
        <Note centred>{user.email}</Note>
      </Column>
      {user.photoUrl && (
        <Action
          online
          look="text"
          label={t('profile.removePhoto')}
          busy={removePhoto.busy}
          onPress={() => removePhoto.run({})}
        />
      )}
      <ErrorNote error={addPhoto.error ?? removePhoto.error} />
      {editing && <IdentitySheet user={user} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { justifyContent: 'center' },
});
