import type { Course } from '@campus/domain';

export function ReportButtons(_props: { course: Course }): null {
  return null;
}
