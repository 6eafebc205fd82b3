import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { signOut } from '../../../api/client';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Confirm';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { colors, sizes } from '../../../theme/tokens';
import { UploadStatus } from '../../images/components/UploadStatus';
import { NoticeSwitches } from '../components/NoticeSwitches';
import { ProfileCard } from '../components/ProfileCard';
import { AVATAR_URL } from '../queries';

const GEONAMES_URL = 'https://www.geonames.org/';

export function Settings({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const confirm = useConfirm();

  async function askToSignOut() {
    const agreed = await confirm({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmTitle: t('profile.signOut'),
      danger: true,
    });
    if (agreed) await signOut();
  }

  return (
    <Page header={<Header back title={t('profile.settings')} />}>
      <ProfileCard user={me} />
      <UploadStatus url={AVATAR_URL} />
      <Card variant="rows">
        <Row
          icon="account-edit-outline"
          title={t('profile.edit')}
          subtitle={t('profile.editHint')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <NoticeSwitches />
      <Card variant="rows">
        <Row
          icon="logout"
          tone="neutral"
          title={t('profile.signOut')}
          trailing={null}
          onPress={askToSignOut}
        />
        <Row
          icon="delete-outline"
          tone="error"
          title={t('profile.deletion.action')}
          subtitle={t('profile.deletion.hint')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Card variant="rows">
        <Row
          role="link"
          icon="earth"
          tone="neutral"
          title={t('profile.placesCredit')}
          subtitle={t('profile.placesLicence')}
          trailing={<Icon name="open-in-new" size={sizes.icon.sm} color={colors.muted} />}
          onPress={() => Linking.openURL(GEONAMES_URL)}
        />
      </Card>
    </Page>
  );
}
