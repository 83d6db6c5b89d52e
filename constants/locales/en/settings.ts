export const settings = {
  title: 'Settings',
  groups: { account: 'Account', communities: 'Communities', data: 'Your data' },
  appearance: { label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  notifications: 'Notifications',
  blocked: 'Blocked members',
  leave: 'Leave',
  leaveCommunity: 'Leave {{name}}',
  password: { title: 'Change password', set: 'Set a password', current: 'Current password' },
  proof: {
    password: 'Your password',
    codeHint: 'The code goes to {{email}}, to be sure it is you.',
    sendCode: { password: 'E-mail me a code instead', code: 'E-mail me a code' },
  },
  email: {
    title: 'Change e-mail',
    intro:
      'You sign in as {{email}}. That changes once you type the code that we send to the new address.',
    label: 'New e-mail',
    codeIntro: 'Type the code that we sent to {{email}}.',
    noMail: 'Nothing arrived?',
    changed: 'E-mail changed',
    alreadyConfirmed: 'This address is confirmed. There is nothing more to do.',
  },
  devices: {
    title: 'Signed-in devices',
    intro: 'If you do not recognise one, sign it out and change your password.',
    current: 'This device',
    lastUsed: 'Last used: {{date}}',
    noOthers: 'You are not signed in anywhere else.',
    signOutOne: 'Sign out {{name}}',
    signOutOneQuestion: 'Sign out {{name}}?',
    signOutOneWarning:
      'Whoever uses it will need your password or an e-mailed code to get back in.',
    signOutOthers: 'Sign out all other devices',
    signOutOthersQuestion: 'Sign out all other devices?',
    signOutOthersWarning: 'You stay signed in on this one.',
  },
  export: {
    action: 'Download my data',
    detail: 'Everything stored about you, in one file',
    fileName: 'hourkin-data.json',
  },
  deletion: {
    title: 'Delete my account',
    intro:
      'This cannot be undone. If you want a record of your hours, download your data in Settings first.',
    erased: {
      label: 'What is erased',
      text: 'Your name, e-mail, picture, posts, replies, messages, files and private details, and the words of your reviews.',
    },
    released: {
      label: 'What happens to your plans',
      text: 'Your open requests and coming classes are cancelled, and anyone affected is told. A community that you own passes to its longest-standing admin, or else its longest-standing member.',
    },
    kept: {
      label: 'What stays',
      text: 'Hours you gave and received stay in the ledger under “Former member”, so nobody else’s balance moves.',
    },
    question: 'Delete your account for good?',
    warning: 'You lose your hours and badges in every community.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
  },
} as const;
