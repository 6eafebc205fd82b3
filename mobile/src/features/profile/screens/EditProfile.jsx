import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { MyAvatar } from '../components/MyAvatar';
import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../useProfileForm';

export function EditProfile({ navigation }) {
  const { t } = useTranslation();
  const form = useProfileForm(() => {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  return (
    <Page header={<Header back title={t('profile.edit')} />}>
      <MyAvatar />
      <ProfileForm form={form} />
    </Page>
  );
}
