export const totals = {
  title: 'Totals',
  period: { day: 'Day', week: 'Week', month: 'Month' },

  booked: 'Booked',
  paid: 'Paid',
  bookings: 'Bookings',
  noShows: 'No-shows',
  bookingCount_zero: 'No bookings',
  bookingCount_one: '1 booking',
  bookingCount_other: '{{count}} bookings',
  noShowCount_one: '1 no-show',
  noShowCount_other: '{{count}} no-shows',
  amounts: '{{booked, money}} booked, {{paid, money}} paid',

  byDay: 'By day',
  bar: '{{day}}: {{booked, money}} booked, {{paid, money}} paid',
  byCourt: 'By court',
  hint: 'Cancelled bookings are left out. A booking counts as paid once you mark it so.',
  none: 'No bookings in this period',
  noneHint: 'Choose another, or take a booking on the day sheet.',
  download: 'Download CSV',
};
