import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { DeletionEffects } from '../components/DeletionEffects';
import { useDeleteAccount, useDeletionPreview } from '../deletion';

export function DeleteAccount() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();

  async function askToDelete(shown) {
    const agreed = await confirm({
      title: t('profile.deletion.question'),
      message: t('profile.deletion.final'),
      confirmTitle: t('profile.deletion.confirm'),
      danger: true,
    });
    if (agreed) deletion.mutate(shown);
  }

  return (
    <Page header={<Header back title={t('profile.deletion.title')} />} onRefresh={preview.refetch}>
      <Callout
        tone="warning"
        title={t('profile.deletion.final')}
        message={t('profile.deletion.erased')}
      />
      <QueryState query={preview}>
        {(effects) => (
          <>
            <DeletionEffects {...effects} />
            <Text color="secondary">{t('profile.deletion.kept')}</Text>
            <Failure error={deletion.error} onRetry={() => deletion.mutate(deletion.variables)} />
            <Button
              write
              variant="danger"
              icon="delete-outline"
              title={t('profile.deletion.action')}
              busy={deletion.isPending}
              onPress={() => askToDelete(effects.consequences)}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
