import { sharedEnglish } from '@hourkin/domain/locales/en/index';

export const communities = {
  errors: {
    code_not_found: 'Code not found',
    member_removed: 'You were removed from this community. An admin can restore you.',
  },
  formerMember: sharedEnglish.formerMember,
  invitation: {
    title: 'Invitation to {{name}}',
    appName: 'Hourkin',
    heading: 'You are invited to join',
    explanation:
      'Help a neighbour for an hour and earn an hour to spend with anyone. You need no credit to ask for help.',
    scan: 'Scan this with your phone’s camera',
    typeCode: 'Or go to {{host}}, sign up and type the code',
  },
} as const;
