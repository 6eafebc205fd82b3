import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tournamentLink } from '#rules/links.js';
import { useConfig } from '../../../api/deployment';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ShareButtons } from '../../../components/ShareButtons';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

export function ShareTournament({ tournament: { id, name } }) {
  const { t } = useTranslation();
  const { publicUrl } = useConfig().data;
  const [isOpen, setOpen] = useState(false);
  const message = t('draws.share.text', { name, link: tournamentLink(publicUrl, id) });
  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('draws.share.action')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('draws.share.title')}
        footer={<ShareButtons message={message} words="matches.share" />}
        onClose={() => setOpen(false)}
      >
        <Text color="secondary">{t('draws.share.hint')}</Text>
        <Card>
          <Text selectable>{message}</Text>
        </Card>
      </Sheet>
    </>
  );
}
