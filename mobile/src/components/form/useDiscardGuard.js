import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirm';
import { useUnloadGuard } from './useUnloadGuard';

function useAskToDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmTitle: t('common.discard.confirm'),
      cancelTitle: t('common.discard.cancel'),
      danger: true,
    });
}

/** Gives a sheet's `onClose`, which asks first while there are unsaved changes. */
export function useCloseGuard(unsaved, close) {
  const ask = useAskToDiscard();
  return async () => (!unsaved || (await ask())) && close();
}

/** Asks before a screen with unsaved changes is left. Call what it returns once they are saved. */
export function useDiscardGuard(unsaved) {
  const navigation = useNavigation();
  const ask = useAskToDiscard();
  const saved = useRef(false);
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await ask())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
