import { groupIssues, type RowIssue } from './issueRanges';

function createIssue(row: number, changes: Partial<RowIssue> = {}): RowIssue {
  return { row, code: 'invalid_amount', column: 'Harga', value: 'gratis', message: '', ...changes };
}

function listRowRanges(issues: RowIssue[]): string[] {
  return groupIssues(issues).map(({ issue, lastRow }) => `${issue.row}-${lastRow}`);
}

it('merges equal issues of consecutive rows', () => {
  expect(listRowRanges([createIssue(2), createIssue(3), createIssue(4)])).toEqual(['2-4']);
});

it('ends a range at a row without the issue', () => {
  expect(listRowRanges([createIssue(2), createIssue(4)])).toEqual(['2-2', '4-4']);
});

it.each([{ code: 'too_long' }, { column: 'Tunggakan' }, { value: 'nego' }])(
  'keeps an issue with %o separate',
  changes => {
    expect(listRowRanges([createIssue(2), createIssue(3, changes)])).toEqual(['2-2', '3-3']);
  },
);
