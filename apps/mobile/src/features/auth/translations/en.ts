export const en = {
  tagline: 'Attendance, worship, runs and tools for your day on campus.',
  signIn: 'Sign in',
  signUp: 'Create account',
  goToSignUp: 'New here? Create an account',
  forgotPassword: 'Forgot password?',
  privacyLink: 'How your data is used',
  email: 'E-mail',
  emailRule: 'Enter an e-mail address such as name@college.ac.id',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  fullName: 'Full name',
  studentNumber: 'Student number',
  studentNumberHint: 'As on your student card. Lecturers enter their staff number.',
  studentNumberRule: 'Use only letters, digits, dots, slashes and hyphens',
  unavailable: {
    title: 'Sign-in unavailable, try later',
    message:
      'The tasbih, runs, calculators and guide work without an account. Your records move to your account when you sign in.',
    action: 'Continue without an account',
  },
  revocation: {
    expired:
      'You were signed out. Records that weren’t uploaded are kept on this phone until you sign in again.',
    deleted: 'Your account was deleted, and its data was removed from this phone.',
  },
  guestPrompt: {
    title: 'You’re not signed in',
    message: 'Sign in to check in to classes and to back up your dhikr, runs and notes.',
  },
};
