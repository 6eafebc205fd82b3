import { useEffect, useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../api/errors';
import { useConfirm } from '../Confirm';
import { useUnloadGuard } from './useUnloadGuard';

/**
 * Where a form's changes stand: saving, unanswered, partly or unsaved, and null if there are none.
 * A form that knows better how its last save ended says so in `outcome`.
 */
export function useSaveState(changed, { busy, failure, outcome } = {}) {
  // The next try clears the failure, but not the doubt that it left.
  const [inDoubt, setInDoubt] = useState(false);
  const unanswered = Boolean(changed && (inDoubt || (failure && isRetryable(failure))));
  if (unanswered !== inDoubt) setInDoubt(unanswered);
  if (!changed) return null;
  if (busy) return 'saving';
  return outcome ?? (unanswered ? 'unanswered' : 'unsaved');
}

/** The question is withdrawn, as a no, when the state that it describes has passed. */
function useAskToLeave(state) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const asking = useRef(null);
  useEffect(() => () => asking.current?.abort(), [state]);
  return () => {
    asking.current = new AbortController();
    return confirm({
      title: t(`common.leave.${state}.title`),
      message: t(`common.leave.${state}.message`),
      confirmTitle: t(state === 'unsaved' ? 'common.leave.discard' : 'common.leave.anyway'),
      cancelTitle: t(state === 'unsaved' ? 'common.leave.keepEditing' : 'common.leave.stay'),
      danger: true,
      signal: asking.current.signal,
    });
  };
}

/** Gives a sheet's `onClose`, which asks first while it is `changed`. `form` is as below. */
export function useCloseGuard(changed, close, form) {
  const state = useSaveState(changed, form);
  const ask = useAskToLeave(state);
  return async () => (!state || (await ask())) && close();
}

/**
 * Asks before a `changed` screen is left. Pass the `useWriteForm` that saves it, so that the
 * question says how far the save got. Call what this returns once all is saved.
 */
export function useDiscardGuard(changed, form) {
  const navigation = useNavigation();
  const state = useSaveState(changed, form);
  const ask = useAskToLeave(state);
  const saved = useRef(false);
  useUnloadGuard(Boolean(state));
  usePreventRemove(Boolean(state), async ({ data }) => {
    if (saved.current || (await ask())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
