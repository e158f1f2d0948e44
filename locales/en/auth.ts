import type { auth as german } from '../de/auth';

export const auth: typeof german = {
  fields: {
    email: 'Email address',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters',
    resetCode: 'Code from the email',
  },
  validation: {
    email: 'Please enter an address like name@example.org.',
    passwordRequired: 'Please enter your password.',
    passwordTooShort: 'The password needs at least {{min}} characters.',
    passwordTooLong: 'The password can have at most {{max}} characters.',
    resetCode: 'The code has {{length}} digits.',
  },
  titles: { parent: 'Your family account', teacher: 'For teachers' },
  mode: 'Sign in or register',
  modes: { signIn: 'Sign in', register: 'Register' },
  submit: { signIn: 'Sign in', register: 'Create account' },
  privacy: 'We do not store your address in readable form, and we send no advertising.',
  reset: {
    link: 'Forgot your password?',
    requestTitle: 'Forgotten password',
    requestMessage: 'We will send you a code to set a new password.',
    sendCode: 'Send code',
    hasCode: 'I already have a code',
    confirmTitle: 'Check your inbox',
    confirmMessage:
      'If {{email}} has an account, you will find a code there. It is valid for 15 minutes.',
    confirm: 'Save and sign in',
    resend: 'Send a new code',
    resent: 'New code requested',
  },
  changePassword: {
    title: 'Change password',
    description: 'Signs out other devices',
    done: 'Password changed',
  },
  export: { title: 'Export data', description: 'All your account data in one file' },
  deletion: {
    title: 'Delete account and all data',
    keyword: 'DELETE',
    prompt: 'Type “{{keyword}}” to confirm',
    confirm: 'Delete permanently',
  },
  language: { title: 'Language', device: 'Device', de: 'Deutsch', en: 'English' },
  query: {
    offline: 'This screen will load as soon as you are back online.',
    stale: 'You are seeing what was last loaded.',
  },
};
