import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Failure } from '../../../components/Failure';
import { Row } from '../../../components/Row';
import { useSetBlocked } from '../queries';

export function BlockedPerson({ person: { userId, username, displayName: name, avatarUrl } }) {
  const { t } = useTranslation();
  const write = useSetBlocked(userId);
  return (
    <Card>
      <Row
        leading={<Avatar name={name} url={avatarUrl} />}
        title={name}
        subtitle={t('common.username', { username })}
      />
      <Button
        write
        compact
        variant="secondary"
        title={t('safety.unblock.action')}
        label={t('safety.unblock.title', { name })}
        busy={write.isPending}
        onPress={() => write.mutate(false)}
      />
      <Failure error={write.error} onRetry={write.retry} />
    </Card>
  );
}
