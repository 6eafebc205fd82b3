import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirm';
import { useUnloadGuard } from './useUnloadGuard';

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export function useDiscardGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  const ask = () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmTitle: t('common.discard.confirm'),
      cancelTitle: t('common.discard.cancel'),
      danger: true,
    });
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await ask())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
