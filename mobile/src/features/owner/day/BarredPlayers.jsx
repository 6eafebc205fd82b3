import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { BarButton } from '../../bookings/components/BarButton';
import { useBarred } from './queries';

/** The way to lift a bar without finding one of that player's bookings. */
export function BarredPlayers() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const query = useBarred();
  if (!query.data?.length) return null;
  return (
    <>
      <Button
        compact
        variant="neutral"
        icon="account-cancel-outline"
        title={t('bookings.bar.list')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('bookings.bar.list')} onClose={() => setOpen(false)}>
        {query.data.map((player) => (
          <Card key={player.userId}>
            <Row
              leading={<Avatar size="sm" name={player.displayName} url={player.avatarUrl} />}
              title={player.displayName}
              subtitle={t('common.username', { username: player.username })}
            />
            <BarButton
              player={{ ...player, barred: true }}
              onDone={() => setOpen(query.data.length > 1)}
            />
          </Card>
        ))}
        {query.hasNextPage && (
          <Button
            variant="quiet"
            title={t('bookings.bar.more')}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Sheet>
    </>
  );
}
