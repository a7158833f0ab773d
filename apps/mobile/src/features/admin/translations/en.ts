export const en = {
  title: 'Admin',
  sessions: { title: 'Sessions', subtitle: 'Schedule sessions and review check-ins' },
  areas: { title: 'Areas', subtitle: 'Where students can check in' },
  users: { title: 'Users', subtitle: 'Accounts and administrators' },
};
