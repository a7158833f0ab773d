import { createI18n } from '../../../mobile/src/i18n/create-i18n.ts';

/** Drives the app in `page` as a user would, and controls the fake phone around it. */
export function createPhoneDriver(page, campus, language = 'en') {
  // Screens lower in the stack stay in the DOM, and a sheet or dialog comes after the screen that it covers.
  const selectTopmost = (locator) => locator.filter({ visible: true }).last();

  const phone = {
    page,
    /** Translates a key such as "attendance:checkIn" into the language of the run. */
    t: createI18n(language).t,

    /** Installs and opens the app, with its clock at the campus's time, signed in as `user` unless that is null. */
    async launchApp(user, path = '/', conditions = {}) {
      const clockOffsetMs = campus.clock.getNowMs() - Date.now();
      const { accessToken, refreshToken, ...profile } = user ?? {};
      const storage = {
        conditions: JSON.stringify({ clockOffsetMs, ...conditions }),
        'secure.identity': JSON.stringify(user && { user: profile, tokens: { accessToken, refreshToken } }),
      };
      await page.addInitScript(
        ([apiUrl, initialStorage]) => {
          window.testApiUrl = apiUrl;
          if (localStorage.length === 0) Object.assign(localStorage, initialStorage);
        },
        [campus.url, storage],
      );
      await phone.restartApp(path);
    },
    /** Discards everything in memory, as when the system kills the app, and opens `path`. */
    restartApp: (path = '/') => page.goto(process.env.PREVIEW_URL + path),

    setConditions: (changes) =>
      page.evaluate((values) => window.preview.hardware.conditions.setState(values), changes),
    returnToForeground: () =>
      page.evaluate(() =>
        window.preview.hardware.conditions.setState(({ foregroundCount }) => ({
          foregroundCount: foregroundCount + 1,
        })),
      ),
    /** Moves the server's and the phone's clock. */
    async setTime(instant) {
      campus.clock.setTime(instant);
      await phone.setConditions({ clockOffsetMs: Date.parse(instant) - Date.now() });
      await phone.returnToForeground();
    },
    /** Reads what the fakes recorded, such as `playedHaptics`. */
    readHardware: (property) => page.evaluate((name) => window.preview.hardware[name], property),

    getText: (text) => selectTopmost(page.getByText(text, { exact: true })),
    getControl: (name, role = 'button') => selectTopmost(page.getByRole(role, { name, exact: true })),
    pressButton: (name, role = 'button') => phone.getControl(name, role).click(),
    /** Presses the row or card that contains `text`. */
    pressRow: (text) => page.getByRole('button').filter({ hasText: text, visible: true }).first().click(),
    openTab: (name) => phone.pressButton(name, 'tab'),
    fillField: (label, text) => selectTopmost(page.getByLabel(label, { exact: true })).fill(text),
    /** Chooses YYYY-MM-DD or HH:mm in a DateTimeField. */
    async pickDateTime(label, value) {
      await phone.pressButton(new RegExp(`^${RegExp.escape(label)}: `));
      await phone.fillField(`${label} picker`, value);
      await phone.pressButton('OK');
    },
    async selectOption(label, option) {
      await phone.pressButton(new RegExp(`^${RegExp.escape(label)}: `));
      await phone.pressButton(new RegExp(`^${RegExp.escape(option)}`), 'radio');
    },
    answerDialog: (name) => page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click(),
  };
  return phone;
}
