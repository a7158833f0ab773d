export const DEMO_PASSWORD = 'campus-demo';
export const DEMO_ADMINISTRATOR = {
  email: 'admin@campus.example',
  fullName: 'Ratna Kusumawati',
  studentNumber: '198503142010',
};

export const DEMO_LECTURER = {
  email: 'lecturer@campus.example',
  fullName: 'Hendra Wijaya',
  studentNumber: '197911052008',
};

export const DEMO_STUDENTS = [
  'Siti Nurhaliza',
  'Budi Santoso',
  'Dewi Anggraini',
  'Rizky Pratama',
  'Aisyah Rahmawati',
  'Fajar Nugroho',
  'Putri Maharani',
  'Ahmad Fauzan',
  'Nadia Safitri',
  'Dimas Wicaksono',
  'Intan Permatasari',
  'Muhammad Alif Ramadhan Wirakusumah',
].map((fullName, index) => ({
  email: `${fullName.replace(/ .*/, '').toLowerCase()}@campus.example`,
  fullName,
  studentNumber: `0261${String(index + 1).padStart(4, '0')}`,
}));

export function formatDemoAccounts(): string {
  return [
    `Demo accounts, all with the password ${DEMO_PASSWORD}:`,
    `  student        ${DEMO_STUDENTS[0]?.email}`,
    `  lecturer       ${DEMO_LECTURER.email}`,
    `  administrator  ${DEMO_ADMINISTRATOR.email}`,
  ].join('\n');
}
