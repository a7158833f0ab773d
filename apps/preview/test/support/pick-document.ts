/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickDocument(phone, buttonName, name, content) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressButton(buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
