import writeXlsxFile from 'write-excel-file/node';

export function createWorkbook(rows) {
  return writeXlsxFile(rows).toBuffer();
}

/** Sends `content`, which is text or bytes, to `POST /admin/imports/{kind}` and returns the response. */
export function uploadImport(campus, user, kind, content, query = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return campus.request(user, 'POST', `/admin/imports/${kind}?${new URLSearchParams(query)}`, form);
}
