import { useQueryClient } from '@tanstack/react-query';
import { ANY } from '../../api/changes';
import { keys } from '../../api/keys';
import { usePagedRead, useRead } from '../../api/read';
import { useWrite } from '../../api/write';

const boxesKey = [...keys.challenges, 'box'];
const challengeKey = (id) => [...keys.challenges, 'one', id];

const challengeWrite = {
  creates: true,
  stores: (challenge) => challengeKey(challenge.id),
  changes: { challenge: ANY },
};

export const useChallenges = (box) =>
  usePagedRead([...boxesKey, box], '/challenges', { params: { box } });

export const useChallenge = (id) => useRead(challengeKey(id), `/challenges/${id}`);

export const useSendChallenge = () =>
  useWrite({ ...challengeWrite, send: (data) => ({ method: 'post', url: '/challenges', data }) });

const withChanged = (box, changed) =>
  box && {
    ...box,
    pages: box.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === changed.id ? changed : item)),
    })),
  };

/** Takes `{step, version}`, with the new terms for a counter. */
export function useChallengeStep(id) {
  const queryClient = useQueryClient();
  return useWrite({
    ...challengeWrite,
    send: ({ step, ...data }) => ({ method: 'post', url: `/challenges/${id}/${step}`, data }),
    onSuccess: (changed) =>
      queryClient.setQueriesData({ queryKey: boxesKey }, (box) => withChanged(box, changed)),
  });
}
