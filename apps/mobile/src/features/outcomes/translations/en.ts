export const en = {
  title: 'Courses',
  meetings: 'Meetings',
  meetingLabel: 'Meeting {{number}}, {{date}}: {{outcome}}',
  outcome: { present: 'Present', late: 'Late', excused: 'Excused', absent: 'Absent', planned: 'Planned' },
  percentLabel: 'Attendance {{percent}}',
  noPercent: 'No meetings counted yet',
  minimum: 'Minimum {{percent}}%',
  attended: '{{attended}} of {{held}} attended',
  allowance: {
    some_one: '{{count}} more absence allowed',
    some_other: '{{count}} more absences allowed',
    none: 'No more absences allowed',
    exceeded: 'The minimum is out of reach',
    reached: 'Minimum reached',
  },
  lateRule: 'A check-in more than {{minutes}} min after the start counts as late.',
  countingRule:
    'Excused meetings are left out of the percentage. Tap an absence or a planned meeting to request an excuse.',
  noMeetings: 'No meetings are scheduled yet.',
  empty: {
    title: 'No courses yet',
    message: 'Your courses appear here once the college has set up the term.',
  },
};
