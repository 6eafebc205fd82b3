export const places = {
  level: { province: 'Province', district: 'District', city: 'City' },
  choose: { province: 'Choose a province', district: 'Choose a district', city: 'Choose a city' },
  any: 'Choose',
  cityHint: 'Choosing a city fills in its district and province.',
  search: 'Search',
  searchHint: 'Type the start of a name',
  inside: '{{name}}, {{parent}}',
  none: 'No place matches that',
  noneHint: 'Check the spelling, or choose the nearest town.',
};
