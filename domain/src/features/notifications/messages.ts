export const notificationsMessages = {
  categories: {
    updates: 'Building updates',
    requests: 'Repair requests',
    moveIn: 'Move-in',
    packages: 'Packages',
    bookings: 'Bookings',
    rent: 'Rent',
    community: 'Community',
    office: 'Messages with the office',
  },
  mail: {
    subject: '{{building}}: {{title}}',
    open: 'Open it in Resident: {{url}}',
    unsubscribe: 'To stop emails in the category “{{category}}”: {{url}}',
    urgent: 'This is urgent, so it was sent whatever your notification settings.',
  },
};
