import { confirmDeletionSchema, requestCodeSchema, verifyCodeSchema } from '#rules/schemas/auth.js';
import { describeError, statusOf } from '../../http/errors.js';
import { PUBLIC, networkOf } from '../../http/guards.js';
import { sendPage } from '../../http/page.js';
import { refuse } from '../../services/refusal.js';
import { proveContact, releaseContact, requestCode } from '../auth/codes.js';
import { deleteAccount, previewDeletion } from '../deletion/delete-account.js';
import { STEPS, createDeletePages } from './delete-pages.js';

/** Deletion with no app. The code is checked at each step, and spent with the account. */
export function addDeleteRoutes(app, context) {
  const { db, clock, config, transact } = context;
  const pages = createDeletePages(context);

  async function review(entry, changed) {
    const preview = await previewDeletion(db, entry.accountId, clock.now(), config.timeZone);
    return pages.review(entry, { ...preview, changed });
  }

  /** A refusal shows `formAtFault` again, with the reason and the contact as it was typed. */
  function addStep(url, schema, formAtFault, nextPage) {
    function errorHandler(error, { body }, reply) {
      const { code, message } = describeError(error, context);
      const contact = typeof body?.contact === 'string' ? body.contact : '';
      // Whoever taps Send twice has a code on its way.
      const form = code === 'resend_too_soon' ? pages.askCode : formAtFault;
      sendPage(reply.code(statusOf(code)), form({ contact, error: message }));
    }
    app.post(url, { config: PUBLIC, schema, errorHandler }, async (request, reply) =>
      sendPage(reply, await nextPage(request.body, networkOf(request), reply)),
    );
  }

  addStep(
    STEPS.start,
    { summary: 'Send a code, and ask for it, as HTML', body: requestCodeSchema },
    pages.askContact,
    async ({ contact }, network) => {
      await requestCode(context, contact, network);
      return pages.askCode({ contact });
    },
  );

  addStep(
    STEPS.review,
    { summary: 'What deleting the account would do, as HTML', body: verifyCodeSchema },
    pages.askCode,
    async (entry, network) => {
      const { accountId } = await proveContact(context, entry, network);
      return accountId ? review({ ...entry, accountId }) : pages.noAccount(entry);
    },
  );

  async function confirm(entry, network) {
    const proof = await proveContact(context, entry, network);
    if (proof.accountId !== entry.accountId) refuse('wrong_code');
    await transact(proof.accountId, async (work) => {
      work.evenIfSuspended = true;
      await deleteAccount(work, entry.shown, config.timeZone);
      await releaseContact(work, proof);
    });
  }

  addStep(
    STEPS.confirm,
    { summary: 'Delete the account, and say so, as HTML', body: confirmDeletionSchema },
    pages.askCode,
    async (entry, network, reply) => {
      try {
        await confirm(entry, network);
      } catch (error) {
        if (error.problem?.code === 'consequences_changed') {
          reply.code(409);
          return review(entry, true);
        }
        // A second tap, or a reload after a lost reply, finds the code spent and the work done.
        const isGone = await db('accounts')
          .where({ id: entry.accountId, contact: null })
          .first('id');
        if (!isGone) throw error;
      }
      return pages.done();
    },
  );
}
