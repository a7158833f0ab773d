export const en = {
  title: 'Roster',
  search: 'Name, number or class',
  import: 'Import a spreadsheet',
  newEntry: 'Add a student',
  editEntry: 'Edit student',
  saved: 'Student saved',
  classGroup: 'Class',
  emailHint: 'Optional. An account that verifies this e-mail is linked by itself.',
  linked: 'Linked',
  linkedTo: 'Linked to the account {{email}}.',
  empty: {
    title: 'No students found',
    message: 'Import the college’s student list from CSV or Excel, or add students one by one.',
  },
  unlink: {
    action: 'Unlink account',
    title: 'Unlink this account?',
    message: 'Its check-ins stop counting for this student until it is linked again.',
    done: 'Account unlinked',
  },
  deletion: {
    action: 'Remove from roster',
    title: 'Remove {{name}}?',
    message: 'They disappear from every course and report, past ones too, and their excuses are deleted.',
    done: 'Student removed',
  },
};
