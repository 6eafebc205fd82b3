import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/deployment';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { LinkRow } from '../components/LinkRow';
import { PolicyLinks } from '../components/PolicyLinks';

export function Help() {
  const { t } = useTranslation();
  const { operatorEmail } = useConfig().data;
  const contact = { icon: 'email-outline', tone: 'accent', title: t('help.contact') };
  return (
    <Page header={<Header back title={t('help.title')} />}>
      <Card variant="rows">
        {operatorEmail ? (
          <LinkRow {...contact} subtitle={operatorEmail} url={`mailto:${operatorEmail}`} />
        ) : (
          <Row {...contact} subtitle={t('help.noContact')} />
        )}
        <Row icon="flag-outline" title={t('help.abuse')} subtitle={t('help.abuseHint')} />
      </Card>
      <PolicyLinks />
    </Page>
  );
}
