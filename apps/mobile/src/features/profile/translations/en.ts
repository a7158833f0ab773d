export const en = {
  title: 'Profile',
  signOut: {
    action: 'Sign out',
    title: 'Sign out and lose unsent records?',
    confirm: 'Sign out anyway',
    message:
      'Signing out deletes these from this phone:\n{{losses}}\n\nTo keep them, finish your run and go online first.',
    checkIns_one: '{{count}} check-in that isn’t uploaded',
    checkIns_other: '{{count}} check-ins that aren’t uploaded',
    records_one: '{{count}} worship, run or service record that isn’t uploaded',
    records_other: '{{count}} worship, run or service records that aren’t uploaded',
    activeRun: 'The run in progress',
  },
};
