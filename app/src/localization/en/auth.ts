export const auth = {
  auth: {
    tagline: 'Take the history. Make the call. Learn why.',
    modes: 'New or returning',
    newHere: 'I’m new',
    returning: 'I have an account',
    email: 'Email',
    password: 'Password',
    passwordHelp: 'At least {{count}} characters',
    signUp: 'Create account',
    signIn: 'Sign in',
    forgotPassword: 'Forgot your password?',
    expired: 'You were signed out',
    expiredHelp: 'Sign in again to carry on. Unsent questions are kept.',
  },
  disclaimer: {
    title: 'For education only',
    beforeYouStart: 'Before you start',
    notADevice:
      'Bedside is not a medical device. Never use it to make decisions about a real person’s care.',
    fictional: 'Every patient is fictional and every image is simulated.',
    unreviewed:
      'The cases are model-written and have not been reviewed by a clinician, so they may contain errors.',
    languageModel:
      'Your questions and plans are sent to an outside language model. Do not enter details of real people.',
    accept: 'I understand and accept this',
    required: 'Accept the disclaimer to continue.',
    continue: 'Accept and continue',
  },
} as const;
