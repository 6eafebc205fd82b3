import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/deployment';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { LinkRow } from '../../../components/LinkRow';
import { Page } from '../../../components/Page';
import { PolicyLinks } from '../../../components/PolicyLinks';
import { Row } from '../../../components/Row';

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
