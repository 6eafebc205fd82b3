import { useState } from 'react';
import { ANY } from '../../api/changes';
import { defineCreation } from '../../api/creations';
import { keys } from '../../api/keys';

export const matchCreation = defineCreation({
  url: '/matches',
  stores: (match) => keys.match(match.id),
  changes: { match: ANY, booking: ANY },
});

/**
 * The request of an earlier form that was left before its fate was known. A new form takes it over,
 * since it would otherwise offer the same match again.
 */
export function useUnsettledMatch() {
  const [job] = useState(
    () =>
      matchCreation()
        .entries()
        .find(({ status }) => status !== 'sent')?.job,
  );
  return job;
}
