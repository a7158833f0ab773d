export { UserLayout as default } from '../../shell/user-layout';

// A screen opened by a link or notification gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
