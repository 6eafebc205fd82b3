import { useTranslation } from 'react-i18next';
import { useConfirm } from './Confirm';

/**
 * For a destructive step. `ask({write, input, shown, question})` asks `question(shown)`, where
 * `shown` is from `consequencesOf`, and on a yes gives the `write` its `input` with that `shown`. If
 * the server finds that something else would follow, the user is asked again about that instead.
 * `question` gives what `useConfirm` takes, and may say what changed as `news`.
 */
export function useAskThenWrite() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function ask(step, hasChanged = false) {
    const { write, input, shown, question } = step;
    const { news = t('common.changed.news'), ...wording } = question(shown);
    if (hasChanged) wording.message = t('common.changed.message', { news, now: wording.message });
    if (!(await confirm(wording))) return;
    function onError({ code, params }) {
      if (code !== 'consequences_changed') return;
      write.reset();
      ask({ ...step, shown: params.actual }, true);
    }
    write.mutate({ ...input, shown }, { onError });
  }

  return ask;
}
