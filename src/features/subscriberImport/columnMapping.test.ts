import { assignField } from './columnMapping';

it('takes a field away from the column that had it', () => {
  expect(assignField(['name', null, 'plan'], 1, 'name')).toEqual([null, 'name', 'plan']);
});

it('ignores one column and keeps the others', () => {
  expect(assignField(['name', null, 'plan'], 2, null)).toEqual(['name', null, null]);
});
