export const en = {
  title: 'Users',
  search: 'Name, number or e-mail',
  administrator: 'Admin',
  lecturer: 'Lecturer',
  unverified: 'E-mail not verified',
  duplicateNumber: 'Duplicate number',
  duplicateExplanation: 'Another account has this student number. Search for it to compare them.',
  correction: {
    action: 'Correct student number',
    done: 'Student number changed',
    linkedHint: 'A different number unlinks this account from its roster entry.',
  },
  empty: { title: 'Nobody found', message: 'Check the spelling, or ask them to create an account first.' },
  grant: {
    action: 'Make administrator',
    title: 'Make {{name}} an administrator?',
    message: 'They can see every check-in and photo, and change areas, sessions and roles.',
    done: '{{name}} is now an administrator',
  },
  revoke: {
    action: 'Remove administrator role',
    title: 'Remove the role from {{name}}?',
    message: 'They lose access to Admin at once.',
    done: '{{name}} is no longer an administrator',
  },
};
