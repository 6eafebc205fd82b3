import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { teamLink } from '#rules/links.js';
import { useConfig } from '../../../api/deployment';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { shareText } from '../../../services/share';

/** Shares the team's link: a card while its captain is alone, and after that a plain button. */
export function InvitePrompt({ team: { name, username, memberCount } }) {
  const { t } = useTranslation();
  const link = teamLink(useConfig().data.publicUrl, username);
  const [outcome, setOutcome] = useState(null);
  const alone = memberCount === 1;

  const invite = () =>
    shareText(t('teams.invite.message', { name, username, link })).then(
      ({ copied }) => setOutcome(copied && { tone: 'success', message: t('teams.invite.copied') }),
      () => setOutcome({ tone: 'error', message: t('teams.invite.failed', { link }) }),
    );

  const controls = (
    <>
      <Button
        variant={alone ? 'primary' : 'secondary'}
        icon="share-variant"
        title={t('teams.invite.action')}
        onPress={invite}
      />
      {outcome && <Callout {...outcome} />}
    </>
  );
  if (!alone) return controls;
  return (
    <Card highlighted>
      <Row
        icon="account-multiple-plus"
        title={t('teams.invite.title')}
        subtitle={t('teams.invite.hint', { username })}
      />
      {controls}
    </Card>
  );
}
