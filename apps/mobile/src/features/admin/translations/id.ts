import type { en } from './en';

export const id: typeof en = {
  title: 'Admin',
  sessions: { title: 'Sesi', subtitle: 'Jadwalkan sesi dan tinjau presensi' },
  areas: { title: 'Area', subtitle: 'Tempat mahasiswa bisa presensi' },
  users: { title: 'Pengguna', subtitle: 'Akun dan admin' },
};
