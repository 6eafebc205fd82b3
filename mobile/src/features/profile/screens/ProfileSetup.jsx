import { useTranslation } from 'react-i18next';
import { signOut } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../useProfileForm';

export function ProfileSetup() {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <Page header={<Header overline={t('profile.welcome')} title={t('profile.setUp')} />}>
      <ProfileForm form={form} />
      <Button variant="quiet" title={t('profile.otherAccount')} onPress={signOut} />
    </Page>
  );
}
