/** In a section's `text`, a line break starts a new paragraph. */
export const legal = {
  notice: 'By carrying on, you accept the terms and the privacy notice.',
  operator: { label: 'Who runs this service', contact: 'Contact: {{contact}}' },
  about: {
    link: 'About',
    title: 'About Hourkin',
    summary:
      'Hourkin is a time bank for a street, a club or a whole town. Members help each other, and count hours instead of money.',
  },
  privacy: {
    link: 'Privacy',
    title: 'Privacy',
    summary:
      'Hourkin stores what a time bank needs, and shows it only inside your communities. It has no adverts and no tracking. You can download or delete your data in Settings.',
  },
  terms: {
    link: 'Terms',
    title: 'Terms',
    summary:
      'Be honest about hours, be kind to people, and take the care that you would take with any neighbour. These terms are between you and the operator named here.',
  },
  sections: {
    timeBank: {
      heading: 'An hour for an hour',
      text: 'An hour of gardening is worth an hour of tutoring. What you earn with one member you can spend with any other.\nYou need no credit to ask for help. Every exchange adds up to zero, so some balances are always below it. That is not a debt.',
    },
    exchange: {
      heading: 'From asking to credit',
      text: 'A member asks for help and another accepts. When the work is done, the volunteer logs the hours and the two review each other. The hours are credited once both reviews are in.',
    },
    classes: {
      heading: 'Classes',
      text: 'Anyone can offer to teach. Each person who attends pays the length of the class, and the teacher earns it from each of them.',
    },
    community: {
      heading: 'News without the e-mails',
      text: 'Each community has its own feed, events, committees and fundraisers. Its admins share the joining code and help when something gets stuck.',
    },
    stored: {
      heading: 'What is stored',
      text: 'Your account: name, e-mail address, a one-way hash of your password, and any picture, introduction, skills and notification settings that you add.\nWhat you do in a community: requests, classes, reviews, hours, badges, posts, replies, thanks, messages, files, events, RSVPs, committee places, notifications, reports, blocks, and your acts as an admin.\nFor each signed-in device: its browser or app and when it was last used. To stop password guessing, your network address is kept as a one-way hash for a few hours at most.\nLocation and other hidden details are removed from photos. Documents are kept as you send them.',
    },
    visibility: {
      heading: 'Who sees it',
      text: 'Members of your community see your name, picture, introduction, hours given, badges, skills, reviews and what you post or sign up for. Its admins also see your e-mail address, balance and ledger, and any report that you make.\nThe private details and messages of a request are shown only to the requester and the current volunteer. The messages of a class are shown to its teacher and to those who have joined.\nThe operator holds the server, and so has access to everything on it. Messages are not end-to-end encrypted.',
    },
    device: {
      heading: 'On your device',
      text: 'The app keeps your sign-in, your drafts and a copy of what you have opened, so that it works offline. Signing out removes them. It sets no cookies.\nIt opens your photos or calendar only when you ask it to.',
    },
    mail: {
      heading: 'E-mail',
      text: 'Hourkin sends e-mail only for codes: to sign in, to confirm an address, or to be sure it is you. Those pass through the operator’s mail server.',
    },
    thirdParties: {
      heading: 'Crash reports',
      text: 'If the operator has switched them on, the app reports errors to Sentry. A report holds your account number and technical details of the error. It never holds your name, your e-mail address or anything that you wrote.',
    },
    retention: {
      heading: 'How long it is kept',
      text: 'Your account stays until you delete it. A code lasts 15 minutes, a sign-in ends after 90 days without use, and a file that was never posted is removed after 7 days. The operator may keep backups for longer; ask them how long.',
    },
    choices: {
      heading: 'Downloading and deleting',
      text: 'In Settings you can download your data, leave a community or delete your account, at any time. The download holds links to your files, which work for at least 12 hours.\nDeleting erases your name, e-mail address, picture, posts, replies, messages, files, private details and the words of reviews by you or about you. Your hours, the stars that you gave, the titles of your exchanges and classes, and events that you published stay under “Former member”, so that other members’ records remain right. What others wrote in their own posts and messages stays too.',
    },
    account: {
      heading: 'Your account',
      text: 'Use a name that your neighbours know and an e-mail address that is yours. Keep your password and codes to yourself.',
    },
    hours: {
      heading: 'Hours are not money',
      text: 'Hours record help given and received. They cannot be bought, sold or cashed in, and they give no right to anyone’s work. Log and confirm them honestly. An admin can lower a credit that was wrong.',
    },
    safety: {
      heading: 'Helping safely',
      text: 'Members arrange help between themselves, as volunteers. Hourkin does not check anyone’s identity, skills or insurance. Use your judgement before you share your address or let someone in, above all where children or frail people are involved. It is not for emergencies.',
    },
    conduct: {
      heading: 'Treating people well',
      text: 'No harassment, fraud, spam or unlawful content. You can report a post or a member to the admins, and block anyone. Admins can hide posts and remove members.',
    },
    content: {
      heading: 'What you post',
      text: 'It remains yours. You allow this service to store it and show it to your community. Post only what you have the right to share, and ask before you post a picture of someone else.',
    },
    fundraisers: {
      heading: 'Fundraisers',
      text: 'Hourkin takes no money. A fundraiser shows the amounts that its organisers record. Any gift is made elsewhere, between you and them.',
    },
    ending: {
      heading: 'Ending',
      text: 'You can delete your account at any time. The service is offered as it is, and the operator may change or close it. Nothing here takes away rights that the law gives you.',
    },
  },
} as const;
