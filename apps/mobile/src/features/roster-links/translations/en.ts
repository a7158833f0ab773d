export const en = {
  title: 'Confirm accounts',
  noClass: 'No class',
  waiting_one: '{{count}} account is waiting',
  waiting_other: '{{count}} accounts are waiting',
  notice: 'They can’t check in to this course until you confirm them.',
  instruction: 'Confirm only the accounts that you know belong to these students.',
  confirm_one: 'Confirm {{count}} account',
  confirm_other: 'Confirm {{count}} accounts',
  done: 'Accounts confirmed',
  differentName: 'Signed up as {{name}}',
  contested: 'Several accounts typed this number',
  unverified: 'E-mail not verified',
  empty: {
    title: 'Nobody is waiting',
    message: 'An account appears here when its student number is on the roster but its e-mail is not.',
  },
};
