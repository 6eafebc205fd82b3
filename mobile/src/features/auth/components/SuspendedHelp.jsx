import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/deployment';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { PolicyLinks } from '../../../components/PolicyLinks';

/** Someone who is suspended cannot reach Settings, and may still want to ask why, or to leave. */
export function SuspendedHelp() {
  const { t } = useTranslation();
  const address = useConfig().data?.operatorEmail;
  return (
    <>
      {address ? (
        <Card variant="rows">
          <LinkRow
            icon="email-outline"
            title={t('help.contact')}
            subtitle={address}
            url={`mailto:${address}`}
          />
        </Card>
      ) : null}
      <PolicyLinks pages={['terms', 'deleteAccount']} />
    </>
  );
}
