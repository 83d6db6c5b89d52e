export const communities = {
  joiningCode: 'Joining code',
  open: 'Open community',
  membershipEnded: {
    title: 'You are no longer a member of {{name}}.',
    message: 'Your hours there are kept. If you did not expect this, speak to one of its admins.',
  },
  summary: {
    member_one: '{{count, number}} member',
    member_other: '{{count, number}} members',
    admin_one: '{{count, number}} member · Admin',
    admin_other: '{{count, number}} members · Admin',
  },
  picker: {
    title: 'Your communities',
    intro: 'Good to see you, {{name}}.',
    emptyIntro:
      'Welcome, {{name}}. Join your neighbours with their code, or start a community of your own.',
  },
  switcher: { label: '{{name}}, switch community', current: 'Current' },
  create: {
    title: 'Create community',
    intro: 'You become its admin, and get a code that invites your neighbours.',
    name: 'Name',
    description: 'Description',
    descriptionPlaceholder: 'Who is it for, and where?',
    logoFailed: 'The logo could not be saved. You can add it in the Admin panel.',
    region:
      'Time zone: {{timeZone}}. Fundraisers count in {{currency}}. You can change both in the Admin panel.',
  },
  join: {
    title: 'Join with code',
    intro:
      'Type the 6 letters and numbers from your invitation. If you have none, ask whoever runs the community.',
    visibility: 'Members see your name. Admins also see your e-mail.',
    submit: 'Join',
    welcome: 'Welcome to {{name}}',
  },
  invitation: {
    title: 'You are invited',
    guestIntro: 'Create an account to join your neighbours. We keep the code for you.',
    alreadyMember: 'You are already a member.',
    notFound: 'Code not found',
    notFoundAdvice: 'The community may have a new code by now. Ask the person who invited you.',
  },
  code: {
    title: 'Invite people',
    createdTitle: 'Your community is ready.',
    created: 'You are its admin.',
    qrLabel: 'QR code of the joining link',
    copy: 'Copy code',
    copied: 'Code copied',
    share: 'Share',
    shareText:
      'Join {{name}} on Hourkin, where neighbours trade an hour of help for an hour back. Use the code {{code}}, or open {{url}}',
    invitationCopied: 'Invitation copied. Paste it into a message.',
    deviceError: 'This device did not allow that. Select the code and copy it by hand.',
    print: 'Print an invitation',
    printDetail: 'A page for the noticeboard, as a PDF',
    fileName: 'Invitation to {{name}}.pdf',
    hint: 'Anyone with the code can join. Only admins see it here.',
    regenerate: 'Regenerate code',
    regenerateDetail: 'If it has reached the wrong people',
    regenerateQuestion: 'Regenerate the code?',
    regenerateWarning:
      'The old code stops working at once, on links and printed invitations too. Everyone who has joined stays.',
    regenerated: 'The new code is ready',
    adminsOnly: 'Only admins see the code',
    askAdmin: 'To invite someone, ask an admin of this community to share it.',
  },
} as const;
