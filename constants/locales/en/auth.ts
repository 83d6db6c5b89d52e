export const auth = {
  name: 'Your name',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{minLength}} characters. A few words work well.',
  forgotPassword: 'Forgot password?',
  continue: 'Continue',
  tagline: { give: 'Give an hour.', get: 'Get an hour back.' },
  howItWorks: {
    label: 'How hours work',
    give: {
      title: 'Help for an hour, earn an hour',
      detail: 'Every kind of help counts the same.',
    },
    spend: { title: 'Spend it with anyone', detail: 'On a lift, a repair or a class.' },
    ask: { title: 'Asking needs no credit', detail: 'Below zero is how a time bank starts.' },
  },
  signIn: {
    title: 'Sign in',
    intro: 'Welcome to your community’s time bank.',
    expired: 'You were signed out. Sign in again to carry on. Your drafts are still here.',
    useMagicLink: 'E-mail me a magic link',
    noAccount: 'New here?',
  },
  signUp: {
    title: 'Sign up',
    intro: 'One account for all your communities.',
    emailHint: 'We only ever send sign-in codes.',
    submit: 'Create account',
    hasAccount: 'Have an account?',
  },
  emailCode: {
    sign_in: {
      title: 'Sign in with a magic link',
      intro: 'No password needed. We e-mail you a link and a code, and either one lets you in.',
      submit: 'Send the link',
    },
    reset: {
      title: 'Set a new password',
      intro: 'We e-mail you a code to be sure it is you. Then you choose the password.',
      submit: 'Send the code',
    },
    hasCode: 'Have a code already?',
    enterCode: 'Type it in',
  },
  code: {
    title: 'Check your e-mail',
    intro: 'Open the link that we sent to {{email}}, or type its code here.',
    label: '8-digit code',
    hint: 'It works for {{minutes}} minutes. No e-mail? Check your spam.',
    resend: 'Send a new code',
    sent: 'Code sent to {{email}}',
  },
  link: {
    intro: 'Check that this is your address, then carry on.',
    sign_in: { title: 'You are nearly in', action: 'Sign in' },
    confirm: { title: 'Confirm your e-mail', action: 'Confirm e-mail' },
    reset: { title: 'Set a new password', action: 'Continue' },
    otherAccount: 'You are signed in as {{email}}. This link switches to the address above.',
    otherDevice:
      'You are not signed in here. To keep your password, type the e-mail’s code where you signed up. If you confirm here, you choose a password again.',
    expired: {
      title: 'This link no longer works',
      intro: 'A link works once, and only for a short while. We can send you a new one.',
      action: 'Get a new link',
    },
  },
  chooseName: {
    title: 'What shall we call you?',
    intro: 'We made a new account for {{email}}. Your neighbours will see this name.',
    wrongAddress: 'Wrong address?',
  },
  newPassword: {
    title: 'Choose a new password',
    intro: 'Saving a new password signs you out on your other devices.',
    revokedTitle: 'The old password no longer works.',
    revoked:
      'This address had not been confirmed, so anyone could have signed up with it. To keep the account yours alone, we also signed out every other device.',
    label: 'New password',
    submit: 'Save password',
    requestCode: 'Get a new code',
    saved: 'Password saved',
  },
  confirmEmail: {
    calloutTitle: 'Confirm your e-mail.',
    callout: 'There is no rush. It keeps your account safe.',
    intro: 'Type the code that we sent to {{email}} when you signed up, or send a new one.',
    done: 'E-mail confirmed',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message:
      'Your drafts and saved lists are removed from this device. Your hours stay in your account.',
    unsentPosts_one: 'One post has not been sent yet. It will be lost if you sign out now.',
    unsentPosts_other:
      '{{count}} posts have not been sent yet. They will be lost if you sign out now.',
  },
} as const;
