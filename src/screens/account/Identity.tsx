import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { Action, IconAction } from '@/components/Action';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Field } from '@/components/Field';
import { Column, Line } from '@/components/Flex';
import type { MemberProps } from '@/screens/membersOnly';
import { Avatar } from '@/components/Photo';
import { ErrorNote } from '@/components/Status';
import { Headline, Note } from '@/components/Type';
import { pickPhotos, preparePhoto } from '@/device/photos';
import { act, useAct, useTask } from '@/hooks/useOperation';
import { updateProfile } from '@/services/profile.service';

function IdentitySheet({ user, onClose }: MemberProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(user.displayName);
  const [pronouns, setPronouns] = useState(user.pronouns);
  const removePhoto = useAct('removeProfilePhoto');
  const addPhoto = useTask(async () => {
    const [uri] = await pickPhotos(1);
    if (uri) await act('setProfilePhoto', { base64: await preparePhoto(uri) });
  });
  return (
    <ConfirmSheet
      title={t('profile.edit')}
      action={t('common.save')}
      onClose={onClose}
      onConfirm={() => updateProfile({ displayName: name.trim(), pronouns: pronouns.trim() })}
    >
      <Line wrap>
        <Avatar size={64} person={{ name, photoUrl: user.photoUrl }} />
        <Action
          online
          look="text"
          label={t('profile.choosePhoto')}
          busy={addPhoto.busy}
          onPress={addPhoto.run}
        />
        {user.photoUrl && (
          <Action
            online
            danger
            look="text"
            label={t('common.remove')}
            busy={removePhoto.busy}
            onPress={() => removePhoto.run({})}
          />
        )}
      </Line>
      <ErrorNote error={addPhoto.error ?? removePhoto.error} />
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
  return (
    <Line gap="m">
      <Avatar size={64} person={{ name: user.displayName, photoUrl: user.photoUrl }} />
      <Column gap="none" grow>
        <Headline>{user.displayName || t('profile.noName')}</Headline>
        {user.pronouns ? <Note>{user.pronouns}</Note> : null}
        <Note numberOfLines={1}>{user.email}</Note>
      </Column>
      <IconAction icon="pencil-outline" label={t('profile.edit')} onPress={() => setEditing(true)} />
      {editing && <IdentitySheet user={user} onClose={() => setEditing(false)} />}
    </Line>
  );
}
