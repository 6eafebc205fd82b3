export const OFFER_LOOKS = {
  waiting: { tone: 'warning', icon: 'timer-sand' },
  accepted: { tone: 'success', icon: 'check-circle-outline' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  closed: { tone: 'neutral', icon: 'cancel' },
};
