import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { FeedSheet } from './FeedSheet';

export function FeedRow() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="calendar-sync"
        title={t('calendar.title')}
        subtitle={t('calendar.hint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FeedSheet onClose={() => setOpen(false)} />}
    </>
  );
}
