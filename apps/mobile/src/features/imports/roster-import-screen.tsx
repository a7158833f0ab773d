import type { ReactNode } from 'react';
import { ImportScreen } from './import-screen';

export function RosterImportScreen(): ReactNode {
  return <ImportScreen target={{ kind: 'roster' }} />;
}
