import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/client';
import { useConfirm } from '../../components/Confirm';

export function useAskToSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async () => {
    const agreed = await confirm({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmTitle: t('profile.signOut'),
      danger: true,
    });
    if (agreed) await signOut();
  };
}
