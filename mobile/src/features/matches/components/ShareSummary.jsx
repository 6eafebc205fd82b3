import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../../api/deployment';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ShareButtons } from '../../../components/ShareButtons';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { summaryText } from '../squad';

/** The header's Share, which shows the text before it goes anywhere. */
export function ShareSummary({ match, teamId, isOpen }) {
  const { t } = useTranslation();
  const { publicUrl } = useConfig().data;
  const [open, setOpen] = useState(false);
  const message = open && summaryText(t, match, teamId, { publicUrl, isOpen });
  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('matches.share.action')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('matches.share.title')}
        footer={<ShareButtons message={message} words="matches.share" />}
        onClose={() => setOpen(false)}
      >
        <Card>
          <Text selectable>{message}</Text>
        </Card>
      </Sheet>
    </>
  );
}
