export const en = {
  title: 'Target',
  percentOfTarget: '{{percent}}% of the target',
  streak: '{{value, number}}-day streak',
  noStreak: 'No streak yet',
  streakRule: {
    withTarget: 'The dashed line is your daily target. Each day that you reach it adds to your streak.',
    withoutTarget: 'Without a daily target, each day with any dhikr adds to your streak.',
  },
  week: {
    total: 'Last 7 days',
    average: 'Daily average',
    empty: 'Count on the tasbih, and each day’s total appears here.',
  },
  daily: {
    title: 'Daily target',
    none: 'No target yet',
    set: 'Set daily target',
    change: 'Change daily target',
  },
  perDhikr: {
    title: 'Dhikr targets',
    new: 'New dhikr target',
    progress: '{{value, number}} of {{total, number}} today',
    empty: { title: 'Give a dhikr its own target', message: 'For example, istighfar 100 times a day.' },
  },
  form: {
    dhikr: 'Dhikr',
    count: 'Recitations a day',
    saved: 'Target saved',
    clear: 'Clear target',
    cleared: 'Target cleared',
  },
};
