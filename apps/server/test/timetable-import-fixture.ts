import { createArea } from './factories/attendance-factories.ts';
import { uploadImport } from './factories/import-factories.ts';
import { createTerm } from './factories/term-factories.ts';
import { test as termTest } from './term-fixture.ts';

const HEADER = 'Kode MK;Mata Kuliah;Kelas;Hari;Waktu;Ruang;Email Dosen;Toleransi';

/** `importLines` imports CSV lines under HEADER into a 16-week term, at a campus with the areas Hall and Lab. */
export const test = termTest.extend({
  importLines: async ({ campus, administrator }, provide) => {
    const { id: termId } = await createTerm(campus);
    await createArea(campus, { name: 'Hall' });
    await createArea(campus, { name: 'Lab' });
    await provide(async (lines, query = {}) => {
      const content = [HEADER, ...lines].join('\n');
      return (await uploadImport(campus, administrator, 'timetable', content, { termId, ...query })).body;
    });
  },
  listCourses: ({ campus, administrator }, provide) =>
    provide(async () => (await campus.request(administrator, 'GET', '/admin/courses')).body.items),
});
