import type { LocalSetting } from '../../database/local-settings';

/** The session for which the camera is open. Android can kill the app meanwhile, which leaves this set. */
export const INTERRUPTED_SESSION_ID: LocalSetting<string | null> = {
  key: 'interruptedSessionId',
  defaultValue: null,
};
