import * as v from 'valibot';
import { addDays } from './time.ts';

type RangeCheck<Range> = v.RawCheckAction<Range>;

/** Reports the message of `findProblem` at `key`, so that a form shows it beside that field. */
function checkField<Range extends Record<string, unknown>>(
  key: string,
  findProblem: (range: Range) => string | null,
): RangeCheck<Range> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.issues) return;
    const { value: range } = dataset;
    const message = findProblem(range);
    if (message)
      addIssue({
        message,
        path: [{ type: 'object', origin: 'value', input: range, key, value: range[key] }],
      });
  });
}

export function checkTimeRange<Range extends { startTime: string; endTime: string }>(): RangeCheck<Range> {
  return checkField('endTime', ({ startTime, endTime }) =>
    endTime > startTime ? null : `must be after startTime ${startTime}, received ${endTime}`,
  );
}

/** Both dates belong to the range. */
export function checkDateRange<Range extends { startDate: string; endDate: string }>(
  maxDayCount: number,
): RangeCheck<Range> {
  return checkField('endDate', ({ startDate, endDate }) => {
    const latestDate = addDays(startDate, maxDayCount - 1);
    return endDate >= startDate && endDate <= latestDate
      ? null
      : `must be between ${startDate} and ${latestDate}, received ${endDate}`;
  });
}
