import { vi } from 'vitest';

/** Polls until `getValue` returns a truthy value, and returns it. The timeout allows for a loaded machine. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 45_000, interval: 100 });
}

export function waitForLogEntry(instance, message) {
  return waitUntil(() => instance.getLogEntries().find(({ msg }) => msg === message));
}
