import { i18n } from '@/locales/i18n';
import { createClassAssignment, createClassMember } from '@/test/classFactories';

import { createClassNameSchema, groupAssignments, sortMembers } from './schoolClass';

const nameSchema = createClassNameSchema(i18n.getFixedT('en', 'teacher'));

test('trims a class name and collapses its whitespace', () => {
  expect(nameSchema.parse('  Klasse \t 2b\n')).toBe('Klasse 2b');
});

test.each([
  ['   ', 'Please enter a name.'],
  ['x'.repeat(41), 'The name can have at most 40 characters.'],
])('rejects the class name %j', (name, expected) => {
  expect(nameSchema.safeParse(name).error.issues[0].message).toBe(expected);
});

test.each([
  ['open', ['2027-01-12', '2027-01-15', '2027-01-20']],
  ['closed', ['2027-01-20', '2027-01-15', '2027-01-12']],
])('orders %s assignments as %j', (state, expected) => {
  const assignments = ['2027-01-15', '2027-01-20', '2027-01-12'].map((dueDate) =>
    createClassAssignment({ state, dueDate }),
  );
  expect(groupAssignments(assignments)[state].map(({ dueDate }) => dueDate)).toEqual(expected);
});

test('sorts members by localised name, then by number', () => {
  const members = [
    { ...createClassMember('brave-panda'), name: 'Mutiger Panda' },
    { ...createClassMember('swift-fox', 10), name: 'Flinker Fuchs 10' },
    { ...createClassMember('swift-fox', 2), name: 'Flinker Fuchs 2' },
  ];
  expect(sortMembers(members, 'de').map(({ name }) => name)).toEqual([
    'Flinker Fuchs 2',
    'Flinker Fuchs 10',
    'Mutiger Panda',
  ]);
});
