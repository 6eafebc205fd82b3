import { useTranslation } from 'react-i18next';
import { NOTICE_SWITCHES } from '#rules/notices.js';
import { useMe } from '../../../api/me';
import { useOnline } from '../../../api/online';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { AlertsOffer } from '../../notices/components/AlertsOffer';
import { useSetSwitch } from '../queries';

const ICONS = {
  matches: 'whistle-outline',
  challenges: 'sword-cross',
  teams: 'shield-account-outline',
  bookings: 'calendar-check-outline',
  chat: 'message-outline',
  email: 'email-outline',
};

export function NoticeSwitches() {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.notifications')}>
      <AlertsOffer />
      <Card variant="rows">
        {NOTICE_SWITCHES.map((name) => (
          <NoticeSwitch key={name} name={name} />
        ))}
      </Card>
      <Text variant="caption" color="secondary">
        {t('profile.inboxHint')}
      </Text>
    </Section>
  );
}

function NoticeSwitch({ name }) {
  const { t } = useTranslation();
  const online = useOnline();
  const saved = !useMe().muted.includes(name);
  const write = useSetSwitch(name);
  return (
    <>
      <SwitchRow
        icon={ICONS[name]}
        title={t(`profile.switches.${name}.title`)}
        subtitle={t(`profile.switches.${name}.hint`)}
        value={write.isPending ? write.variables : saved}
        disabled={!online}
        onChange={(on) => write.mutate(on)}
      />
      {write.variables !== saved && <Failure error={write.error} onRetry={write.retry} />}
    </>
  );
}
