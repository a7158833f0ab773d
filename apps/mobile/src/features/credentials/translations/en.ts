export const en = {
  code: 'Code',
  codeRule: 'Enter the 6 digits from the e-mail',
  resend: 'Send a new code',
  codeSent: 'A code is on its way',
  newPassword: 'New password',
  verification: {
    title: 'Verify your e-mail',
    prompt: 'Enter the code that was sent to {{email}}.',
    enterCode: 'Enter code',
    hint: 'It works for 30 minutes. Check your spam folder too.',
    action: 'Verify',
    done: 'E-mail verified',
  },
  reset: {
    title: 'Reset password',
    intro: 'Enter your account’s e-mail, and we’ll send you a code.',
    sendCode: 'Send code',
    sent: 'If {{email}} has an account, a code was sent to it. It works for 30 minutes.',
    action: 'Set password and sign in',
  },
  change: {
    title: 'Change password',
    currentPassword: 'Current password',
    hint: 'At least 8 characters. Your other phones will be signed out.',
    done: 'Password changed',
  },
};
