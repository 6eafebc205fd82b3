import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { MoreSheet } from './MoreSheet';

/** The button that opens a `MoreSheet`, whose props it takes. */
export function MoreMenu(props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('safety.moreFor', { name: props.name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MoreSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
