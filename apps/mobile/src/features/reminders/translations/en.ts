export const en = {
  title: 'Reminders',
  groups: { prayer: 'Prayers', ramadan: 'Ramadan', dhikr: 'Dhikr', attendance: 'Attendance' },
  kinds: {
    sahur: { title: 'Sahur', subtitle: 'In time to eat' },
    imsak: { title: 'Imsak', subtitle: '10 min before Fajr' },
    iftar: { title: 'Iftar', subtitle: 'At Maghrib' },
    morningDhikr: { title: 'Morning dhikr', subtitle: '{{dhikrMinutes}} min after Fajr' },
    eveningDhikr: { title: 'Evening dhikr', subtitle: '{{dhikrMinutes}} min after Asr' },
    sessionOpening: { title: 'Session opens', subtitle: 'When you can check in' },
    sessionClosing: {
      title: 'Session closes soon',
      subtitle: '{{closingMinutes}} min before, if you haven’t checked in',
    },
  },
  sahurLead: { title: 'Wake me for sahur', value: '{{duration}} before imsak' },
  footnote:
    'Reminders work offline. Your phone holds a limited number, so open the app every few days to keep them coming.',
  noLocation: 'Prayer, Ramadan and dhikr reminders need a location for their times.',
  denied: {
    title: 'Notifications are off',
    message: 'Allow notifications for this app in Settings to get reminders.',
  },
  inexact: {
    title: 'Reminders may come late',
    message: 'Allow “Alarms & reminders” in Settings so that they arrive on the minute.',
  },
  schedulingFailed: 'Your reminders couldn’t be set. Reopen the app to try again.',
  notifications: {
    prayer: { title: 'Time for {{name}}', body: '{{name}} begins at {{time}}.' },
    sahur: { title: 'Time for sahur', body: 'Imsak is at {{time}}, and Fajr at {{fajrTime}}.' },
    imsak: { title: 'It’s imsak', body: 'Finish your sahur. The fast begins with Fajr at {{fajrTime}}.' },
    iftar: { title: 'Time for iftar', body: 'Maghrib is at {{time}}. Tap for the iftar supplication.' },
    morningDhikr: 'Begin your day with the remembrance of Allah.',
    eveningDhikr: 'Take a few minutes to remember Allah before sunset.',
    sessionOpening: { title: 'Check-in is open: {{title}}', body: 'Check in before {{time}}.' },
    sessionClosing: { title: 'You haven’t checked in: {{title}}', body: 'The session closes at {{time}}.' },
    renewal: {
      title: 'Keep your reminders coming',
      body: 'Open the app to set the reminders for the next days.',
    },
  },
};
