import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { LinkRow } from '../../../components/LinkRow';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { FeedRow } from '../../calendar/components/FeedRow';
import { UploadStatus } from '../../images/components/UploadStatus';
import { NoticeSwitches } from '../components/NoticeSwitches';
import { ProfileCard } from '../components/ProfileCard';
import { AVATAR_URL } from '../queries';
import { useAskToSignOut } from '../useAskToSignOut';

const GEONAMES_URL = 'https://www.geonames.org/';

export function Settings({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const askToSignOut = useAskToSignOut();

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
        <FeedRow />
        <Row
          icon="account-cancel-outline"
          title={t('safety.blocked.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </Card>
      <NoticeSwitches />
      <Card variant="rows">
        <Row
          icon="help-circle-outline"
          tone="neutral"
          title={t('help.title')}
          subtitle={t('help.hint')}
          onPress={() => navigation.navigate('Help')}
        />
        <LinkRow
          icon="earth"
          title={t('profile.placesCredit')}
          subtitle={t('profile.placesLicence')}
          url={GEONAMES_URL}
        />
      </Card>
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
    </Page>
  );
}
