export const ratings = {
  awaiting: 'Awaiting your rating',
  question: 'How were {{name}} to play?',
  hint: 'Rate them within {{days}} days of the result. It counts towards their fair-play score.',
  rate: 'Rate {{name}}',
  ratingAs: 'You are rating for {{name}}. A rating cannot be changed.',
  level: 'They were',
  save: 'Save rating',
  given: '{{team}} rated {{opponent}}: {{level}}',
  scale: '1\u00a0Easy to 3\u00a0Hard',
  scoreSpoken: '{{score}}, from $t(ratings.scale)',
};
