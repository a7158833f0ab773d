const KEY_NAMES = {
  '(': 'openParenthesis',
  ')': 'closeParenthesis',
  '%': 'percent',
  '/': 'divide',
  '*': 'multiply',
  '-': 'subtract',
  '+': 'add',
  '.': 'decimalSeparator',
  '=': 'equals',
  C: 'clear',
};

/** Presses one calculator key for each of `characters`, such as "2+3=". */
export async function pressCalculatorKeys(phone, characters) {
  for (const character of characters) {
    const keyName = KEY_NAMES[character];
    await phone.pressButton(keyName ? phone.t(`calculator:keys.${keyName}`) : character);
  }
}
