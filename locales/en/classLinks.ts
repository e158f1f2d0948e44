import type { classLinks as german } from '../de/classLinks';

export const classLinks: typeof german = {
  title: 'Class link',
  notLinked: 'Link a child to a school class',
  linked: '{{name}} is in “{{className}}”',
  enterCode: 'Enter code',
  signInFirst: 'Sign in and enter code',
  empty: {
    title: 'No class linked yet',
    description:
      'With the teacher’s code, assignments appear in your child’s daily plan. This is always free.',
  },
  privacy: {
    title: 'Other practice stays private',
    message: 'The teacher sees only the animal name and whether an assignment is finished.',
  },
  guide: {
    title: 'The teacher’s assignments',
    plan: { title: 'First in the daily plan', text: 'They appear there automatically.' },
    dueDate: { title: 'No time pressure', text: 'Your child sees no due date.' },
    price: { title: 'Always free', text: 'Even for topics of the full version.' },
  },
  shownAs: 'Joined as {{name}}',
  assignmentCount_zero: 'No open assignment',
  assignmentCount_one: '{{count}} open assignment',
  assignmentCount_other: '{{count}} open assignments',
  completed: 'Finished',
  join: {
    title: 'Link a class',
    child: 'Which child?',
    code: 'Invitation code',
    hint: 'The teacher gives you these 6 characters.',
    offline: 'You need internet to link a class.',
    submit: 'Link class',
    length: 'The code has exactly 6 characters.',
    alphabet: 'The code has only letters and digits, and never O, I, 0 or 1.',
    done: '{{name}} is now in “{{className}}”',
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink this class?',
    message:
      '{{name}} leaves “{{className}}” and gets no more assignments from it. All stars are kept.',
    confirm: 'Leave class',
    done: 'Class unlinked',
  },
};
