import type { ImportRowError } from '@/services/api';

export type RowIssue = Omit<ImportRowError, 'code'> & { code: string };

/** The same issue in every row from `issue.row` to `lastRow`. */
export interface IssueRange<Issue> {
  issue: Issue;
  lastRow: number;
}

/** Merges equal issues of consecutive rows. `issues` is ordered by row. */
export function groupIssues<Issue extends RowIssue>(issues: Issue[]): IssueRange<Issue>[] {
  const ranges: IssueRange<Issue>[] = [];
  const latestRangeByKey = new Map<string, IssueRange<Issue>>();
  for (const issue of issues) {
    const key = JSON.stringify([issue.code, issue.column, issue.value]);
    const latestRange = latestRangeByKey.get(key);
    if (latestRange?.lastRow === issue.row - 1) {
      latestRange.lastRow = issue.row;
    } else {
      const range = { issue, lastRow: issue.row };
      ranges.push(range);
      latestRangeByKey.set(key, range);
    }
  }
  return ranges;
}
