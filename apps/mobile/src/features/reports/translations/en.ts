export const en = {
  attendanceSheet: 'Attendance sheet',
  csv: 'CSV',
  csvLabel: 'Attendance sheet as CSV',
  fileName: 'Attendance-{{code}}-{{classGroup}}',
};
