export const operationsMessages = {
  title: 'Failed deliveries and jobs',
  refresh: 'Refresh',
  empty: 'Nothing has failed',
  emptyHint: 'Mail, pushes, payment events and scheduled work appear here if a try fails.',
  retrying_one: '1 is being retried',
  retrying_other: '{{count}} are being retried',
  givenUp_one: '1 has given up',
  givenUp_other: '{{count}} have given up',
  since: 'Oldest from {{ago}}',
  retry: 'Retry now',
  retried_one: '1 is being tried again',
  retried_other: '{{count}} are being tried again',
};
