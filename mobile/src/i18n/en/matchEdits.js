export const matchEdits = {
  fields: {
    places: 'Places',
    placesPlaceholder: 'No limit',
    placesHint: 'At least {{minimum}}. Later yeses wait for a place, in order.',
    fee: 'Fee ({{currency}})',
    feePlaceholder: 'The whole cost',
    feeHint: 'Shared by those who have a place.',
    feeShare: '{{share}} each, when every place is taken.',
    message: 'Message to the squad',
    messagePlaceholder: 'Bring a white shirt and a dark one…',
  },
};
