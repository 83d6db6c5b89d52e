export const auth = {
  errors: {
    email_taken: 'This address already has an account. Sign in instead.',
    wrong_credentials: 'That e-mail and password do not match.',
    wrong_password: 'That is not your current password.',
    password_or_code_required: 'We need your password or a new e-mailed code to be sure it is you.',
    wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    password_rate_limited:
      'There were too many wrong passwords. Sign in with an e-mailed code, or try again later.',
  },
  codeMail: {
    sign_in: {
      subject: 'Your Hourkin sign-in code',
      intro: 'Here is your code to sign in to Hourkin:',
    },
    confirm: {
      subject: 'Confirm your e-mail for Hourkin',
      intro: 'Welcome to Hourkin. To confirm your address, type this code where you signed up:',
    },
    reset: {
      subject: 'Choose a new Hourkin password',
      intro: 'Here is your code to choose a new password:',
    },
    verify: {
      subject: 'Your Hourkin security code',
      intro: 'Here is your code to change your e-mail address or to delete your account:',
    },
    change_email: {
      subject: 'Confirm your new e-mail for Hourkin',
      intro: 'Here is the code that moves your Hourkin account to this address:',
    },
    link: 'Or open this link:',
    validity: 'The code works once, for {{minutes}} minutes. Do not give it to anyone.',
    unexpected: 'If you did not ask for it, you can ignore this e-mail.',
  },
} as const;
