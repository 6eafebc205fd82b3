import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useMatchAddress } from '../queries';
import { useOpenAddress } from '../useOpenAddress';
import { FeedSheet } from './FeedSheet';

/** Offers a copy of one match, or the feed that stays up to date. */
export function AddToCalendar({ matchId }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <>
      <Card variant="rows">
        <Row icon="calendar-plus" title={t('calendar.add')} onPress={() => setSheet('choice')} />
      </Card>
      {sheet === 'choice' && (
        <ChoiceSheet matchId={matchId} onFeed={() => setSheet('feed')} onClose={close} />
      )}
      {sheet === 'feed' && <FeedSheet onClose={close} />}
    </>
  );
}

function ChoiceSheet({ matchId, onFeed, onClose }) {
  const { t } = useTranslation();
  // Read before the tap, since a browser blocks a tab that opens after a wait.
  const address = useMatchAddress(matchId);
  const { open, failure } = useOpenAddress();
  return (
    <Sheet visible title={t('calendar.add')} onClose={onClose}>
      <QueryState query={address}>
        {({ url }) => (
          <Card variant="rows">
            <Row
              role="link"
              icon="calendar-plus"
              title={t('calendar.one')}
              subtitle={t('calendar.oneHint')}
              onPress={() => open(url)}
            />
            <Row
              icon="calendar-sync"
              title={t('calendar.all')}
              subtitle={t('calendar.allHint')}
              onPress={onFeed}
            />
          </Card>
        )}
      </QueryState>
      {failure}
    </Sheet>
  );
}
