/** Taps the centre of the bead ring `tapCount` times. */
export async function tapTasbih(phone, tapCount) {
  await phone.getControl(phone.t('tasbih:count')).click({ clickCount: tapCount });
}
