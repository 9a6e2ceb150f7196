import { departmentOptions, inTreeOrder } from './department-tree';

const departments = [
  ['paris', 'Paris', 'europe'],
  ['support', 'Support', null],
  ['europe', 'Europe', 'sales'],
  ['sales', 'Sales', null],
].map(([id, name, parentId]) => ({ id, name, parentId, orgId: 'org' }));

test('children follow their parent, whatever order they came in', () => {
  expect(inTreeOrder(departments).map(({ fullName, depth }) => [fullName, depth])).toEqual([
    ['Sales', 0],
    ['Sales / Europe', 1],
    ['Sales / Europe / Paris', 2],
    ['Support', 0],
  ]);
});

test('a department is not offered itself or its descendants as a parent', () => {
  const offered = departmentOptions(departments, 'None', 'europe');
  expect(offered.map(({ value }) => value)).toEqual([null, 'sales', 'support']);
});
