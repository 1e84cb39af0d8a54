export const homeMessages = {
  title: 'Home',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  reportRepair: 'Report a repair',
  reportRepairHint: 'Tell us what needs fixing',
  building: 'Your building',
  office: 'Office',
  emergency: 'Emergency line',
};
