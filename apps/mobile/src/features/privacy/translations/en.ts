export const en = {
  title: 'Privacy',
  intro:
    'Your college runs this app and its server. Everything travels encrypted, and nothing is sold or used for advertising.',
  account: {
    title: 'Account',
    text: 'Your name, number, e-mail, programme and profile photo identify you. Administrators see them; your lecturers see your name, number and e-mail.',
  },
  attendance: {
    title: 'Attendance',
    text: 'A check-in’s photo, position, time and a random id of this app prove that you attended. Administrators and that course’s lecturers see your check-ins and excuses.',
  },
  personal: {
    title: 'Worship, runs and service notes',
    text: 'These are backed up so that you can restore them on a new phone. They are never visible to staff.',
  },
  sensors: {
    title: 'Location and camera',
    text: 'Location is read only for check-ins and runs, and the camera only for attendance photos. Maps load from Google or Apple.',
  },
  usage: {
    title: 'Usage totals',
    text: 'Check-ins, finished runs and reached targets are counted by day, without your identity, photo or position.',
  },
  retention: {
    title: 'How long',
    text: 'Your records stay until you delete your account in Profile, where you can also download them. The college keeps its own roster entry.',
    photos_one: 'Attendance photos are deleted after {{count}} day.',
    photos_other: 'Attendance photos are deleted after {{count}} days.',
  },
  download: 'Download my data',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    done: 'Your account was deleted',
    message:
      'This permanently deletes your profile, check-ins, photos, excuses, runs, worship records and notes from the server and your phones.',
    attendanceWarning:
      'The college keeps you on its roster, so every meeting that you attended or were excused from will count as absent.',
  },
};
