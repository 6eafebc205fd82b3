import { useEffect, useState } from 'react';
import { onlineManager } from '@tanstack/react-query';
import { SECOND } from '#rules/time.js';
import { invalidate } from './changes';
import { request } from './client';
import { isGone, isRetryable } from './errors';
import { createOutbox, storedAs, useOutboxEntry } from './outbox';
import { perAccount } from './perAccount';
import { newKey, storeReply, withKey } from './write';

// A request to create a record is sent once. If no reply comes, the server is asked what it made,
// so a form never has to guess, and never edits a record in the belief that it is making one.
// A failed entry is one whose fate is unknown. A sent one holds its `record`, or why there is none.

const ASK_AGAIN_AFTER = 3 * SECOND;

async function settle(path, key, account) {
  const question = { method: 'post', url: '/idempotency-keys/settle', data: { path, key } };
  const { id } = await request(question, account);
  if (!id) return {};
  return request({ url: `${path}/${id}` }, account).then(
    (record) => ({ record }),
    (error) => (isGone(error) ? {} : Promise.reject(error)),
  );
}

async function post(url, { key, data }, account) {
  try {
    return { record: await request(withKey({ method: 'post', url, data }, key), account) };
  } catch (error) {
    if (!isRetryable(error)) return { error };
    // The user has waited long enough, so the asking goes on in the background.
    if (error.code === 'timeout') throw error;
    const { record } = await settle(url, key, account).catch(() => Promise.reject(error));
    return record ? { record } : { error };
  }
}

/**
 * A kind of record that a form creates by a POST to `url`. `stores(record)` and `changes` are as
 * for `useWrite`. `finish(record, {formId, extras}, account)` runs once the record is known to
 * exist, even if its form has closed or the app has restarted. List the kind in `SignedIn.jsx`.
 */
export const defineCreation = ({ url, stores, changes, finish }) =>
  perAccount((account) =>
    createOutbox({
      idOf: (job) => job.formId,
      storage: storedAs(account, `creating:${url}`),
      keepsSent: true,
      async send(job, { retried }) {
        const { queryClient } = account;
        const outcome = await (retried ? settle(url, job.key, account) : post(url, job, account));
        if (outcome.record) {
          await storeReply(queryClient, stores(outcome.record), outcome.record);
          await finish?.(outcome.record, job, account);
        }
        invalidate(queryClient, changes);
        return outcome;
      },
    }),
  );

/**
 * The `write` of a form that creates a `kind` of record. `extras` is JSON for its `finish`, and a
 * form with a draft passes the draft's `formId`.
 * - `created` is the record, however the news of it came.
 * - `unconfirmed` is what was sent, while its fate is unknown. The form is not to be edited then.
 */
export function useCreation(kind, { formId: draftId, extras } = {}) {
  const [ownId] = useState(newKey);
  const formId = draftId ?? ownId;
  const [entry, outbox] = useOutboxEntry(kind, formId);
  const [sentBeforeOpening] = useState(entry?.job);

  async function outcomeOf(ending) {
    const { reply, error } = (await ending) ?? {};
    if (error) throw error;
    return reply ?? {};
  }

  async function mutateAsync(data) {
    const earlier = await outcomeOf(outbox.retry(formId));
    if (earlier.record) return earlier.record;
    const { record, error } = await outcomeOf(outbox.add({ formId, key: newKey(), data, extras }));
    if (error) throw error;
    return record;
  }

  const isFirstWait = entry?.status === 'sending' && !entry.retried;
  const isKnown =
    !entry || entry.status === 'sent' || (isFirstWait && entry.job !== sentBeforeOpening);
  return {
    mutateAsync,
    created: entry?.reply?.record,
    unconfirmed: isKnown ? null : entry.job.data,
  };
}

/** While online, keeps asking after each creation of these kinds whose fate is unknown. */
export function useSettleCreations(kinds) {
  useEffect(() => {
    const outboxes = kinds.map((open) => open());
    function ask() {
      if (!onlineManager.isOnline()) return;
      for (const outbox of outboxes) for (const { id } of outbox.entries()) outbox.retry(id);
    }
    Promise.all(outboxes.map(({ restored }) => restored)).then(ask);
    const timer = setInterval(ask, ASK_AGAIN_AFTER);
    const unsubscribe = onlineManager.subscribe(ask);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [kinds]);
}
