import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { whyNotPropose } from '#rules/challenges.js';
import { termsSchema } from '#rules/schemas/challenges.js';
import { useWriteForm } from '../../components/form/useWriteForm';
import { serverNow } from '../../utils/clock';

const schema = termsSchema.shape({
  proposedAt: termsSchema.fields.proposedAt.test((proposedAt, { createError }) => {
    const message = proposedAt && whyNotPropose(proposedAt, serverNow());
    return message ? createError({ message }) : true;
  }),
});

const fieldOf = { too_soon: 'proposedAt', too_far_ahead_for_match: 'proposedAt' };

/** A `useWriteForm` for a challenge's terms, which judges the time as soon as one is entered. */
export function useTermsForm(options) {
  const form = useWriteForm({ schema, fieldOf, ...options });
  const { control, trigger } = form;
  const proposedAt = useWatch({ control, name: 'proposedAt' });
  useEffect(() => {
    if (proposedAt) trigger('proposedAt');
  }, [proposedAt, trigger]);
  return form;
}
