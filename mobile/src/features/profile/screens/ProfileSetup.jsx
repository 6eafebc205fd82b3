import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../../api/client';
import { Button } from '../../../components/Button';
import { useUnloadGuard } from '../../../components/form/useUnloadGuard';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { AvatarPicker } from '../components/AvatarPicker';
import { ProfileForm } from '../components/ProfileForm';
import { uploadAvatar } from '../queries';
import { useProfileForm } from '../useProfileForm';

export function ProfileSetup() {
  const { t } = useTranslation();
  // An avatar needs a profile to belong to, so it waits for the save.
  const [picture, setPicture] = useState(null);
  const form = useProfileForm(() => picture && uploadAvatar(picture));
  useUnloadGuard(form.formState.isDirty || Boolean(picture));
  const name = useWatch({ control: form.control, name: 'displayName' });
  return (
    <Page header={<Header overline={t('profile.welcome')} title={t('profile.setUp')} />}>
      <AvatarPicker
        name={name}
        picture={picture}
        disabled={form.busy}
        onPicked={setPicture}
        onRemove={() => setPicture(null)}
      />
      <ProfileForm form={form} />
      <Button variant="quiet" title={t('profile.otherAccount')} onPress={signOut} />
    </Page>
  );
}
