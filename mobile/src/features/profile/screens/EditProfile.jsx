import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profileSchema } from '#rules/schemas/users.js';
import { useMe } from '../../../api/me';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { useUpload } from '../../images/uploads';
import { MyAvatar } from '../components/MyAvatar';
import { ProfileForm } from '../components/ProfileForm';
import { AVATAR_URL, useEditProfile } from '../queries';

export function EditProfile({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const [avatarAtStart] = useState(me.avatarUrl);
  const isUploading = useUpload(AVATAR_URL)?.status === 'sending';
  const form = useRecordForm({
    schema: profileSchema,
    record: me,
    save: useEditProfile().mutateAsync,
    savedApart: isUploading || me.avatarUrl !== avatarAtStart,
    fieldOf: { username_taken: 'username' },
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });
  return (
    <Page header={<Header back title={t('profile.edit')} />}>
      <MyAvatar />
      <ProfileForm form={form} />
    </Page>
  );
}
