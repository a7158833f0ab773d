import { useUser } from '../../runtime/runtime-context';

/** Terms, roster, courses, links, excuses and outcomes depend on one another, so they are refetched together. */
export const TERM_RECORDS_RESOURCE = 'termRecords';

/** The server mounts the staff routes once for each role. */
export function useStaffPrefix(): '/admin' | '/lecturer' {
  return useUser()?.isAdmin ? '/admin' : '/lecturer';
}
