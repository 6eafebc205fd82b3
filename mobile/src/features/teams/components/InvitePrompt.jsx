import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { InviteSheet } from '../../rosters/components/InviteSheet';

/** Opens the invitation: a card while the team's captain is alone, and after that a plain button. */
export function InvitePrompt({ team }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const alone = team.memberCount === 1;
  const button = (
    <Button
      variant={alone ? 'primary' : 'secondary'}
      icon="share-variant"
      title={t('teams.invite.action')}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <>
      {alone ? (
        <Card highlighted>
          <Row
            icon="account-multiple-plus"
            title={t('teams.invite.title')}
            subtitle={t('teams.invite.hint', { username: team.username })}
          />
          {button}
        </Card>
      ) : (
        button
      )}
      {open && <InviteSheet team={team} onClose={() => setOpen(false)} />}
    </>
  );
}
