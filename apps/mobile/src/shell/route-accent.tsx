import type { ReactElement } from 'react';
import { ThemeProvider, type AccentName } from '../ui/theme';

const SECTION_ACCENTS: AccentName[] = ['worship', 'run', 'tools'];

/** A route takes the accent of its first path segment. */
export function getRouteAccent(routeName: string): AccentName {
  return SECTION_ACCENTS.find((accent) => routeName.split('/')[0] === accent) ?? 'attendance';
}

/** A navigator's `screenLayout`. */
export function renderWithRouteAccent({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return <ThemeProvider accent={getRouteAccent(route.name)}>{children}</ThemeProvider>;
}
