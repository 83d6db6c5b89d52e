import type { Skill } from '@hourkin/domain/skills';
import type { SampleName } from '../people';
import type { RequestAges } from './timeline';

interface SampleReview {
  stars: number;
  comment?: string;
}

/** The optional fields from `volunteer` on are the steps that the request has been through. */
export interface SampleRequest {
  title: string;
  description?: string;
  category: Skill;
  hours: number;
  /** `time` is in the community's time zone. */
  due?: { dayOffset: number; time?: string };
  place?: string;
  privateDetails?: string;
  requester: SampleName;
  addressee?: SampleName;
  ages: RequestAges;
  volunteer?: SampleName;
  messages?: [author: SampleName, body: string][];
  isStarted?: boolean;
  isCancelled?: boolean;
  loggedHours?: number;
  volunteerReview?: SampleReview;
  requesterReview?: SampleReview & { confirmedHours: number };
}

export const CURRENT_REQUESTS: SampleRequest[] = [
  {
    title: 'Sort out the garage',
    category: 'household',
    hours: 2,
    requester: 'lukasz',
    ages: { posted: 7.1, accepted: 6.2, worked: 4 },
    volunteer: 'samir',
    loggedHours: 4,
    volunteerReview: { stars: 4, comment: 'A bigger job than either of us thought.' },
    requesterReview: { stars: 3, comment: 'We talked more than we sorted.', confirmedHours: 1.5 },
  },
  {
    title: 'Strip the wallpaper in the hall',
    category: 'household',
    hours: 3,
    requester: 'mei',
    ages: { posted: 8.1, accepted: 7, worked: 3.1 },
    volunteer: 'lukasz',
    isStarted: true,
    isCancelled: true,
  },
  {
    title: 'Walk Biscuit while we are away',
    description: 'He is a friendly spaniel who pulls towards the ducks.',
    category: 'pets',
    hours: 2,
    place: 'Quay Street',
    requester: 'samir',
    ages: { posted: 14.1, accepted: 13, worked: 10.05 },
    volunteer: 'tom',
    loggedHours: 2,
    volunteerReview: { stars: 5, comment: 'Biscuit walked me, really.' },
  },
  {
    title: 'Bleed the radiators',
    description: 'The two upstairs are cold at the top. I have the key somewhere.',
    category: 'repairs',
    hours: 0.5,
    due: { dayOffset: -4 },
    place: 'Northgate',
    requester: 'ana',
    ages: { posted: 9.1, accepted: 8.2 },
    volunteer: 'lukasz',
  },
  {
    title: 'Clear the back garden before the frost',
    category: 'gardening',
    hours: 2,
    due: { dayOffset: 0 },
    place: 'Mill Lane',
    requester: 'walter',
    ages: { posted: 4.1, accepted: 3.05, worked: 0.02 },
    volunteer: 'priya',
    messages: [
      ['priya', 'Hello Walter! Would ten o’clock suit you?'],
      ['walter', 'Ten is grand. The side gate will be open, and the rake is in the shed.'],
      ['priya', 'Perfect. I’ll bring gloves and some garden bags.'],
      ['walter', 'And I shall put the kettle on.'],
    ],
    loggedHours: 2.5,
    volunteerReview: { stars: 5, comment: 'Good company, and tea on the hour.' },
  },
  {
    title: 'Set up a tablet for my mother',
    description: 'She would like large text, video calls and the news in Mandarin.',
    category: 'technology',
    hours: 1.5,
    due: { dayOffset: 3, time: '15:00' },
    place: 'Park Row',
    privateDetails: 'Flat 4, 18 Park Row. Ring twice, or call 07700 900142.',
    requester: 'mei',
    ages: { posted: 2.1, accepted: 1.05 },
    volunteer: 'priya',
    messages: [
      ['priya', 'Happy to help. Could you charge it the night before?'],
      ['mei', 'Will do. She is making dumplings, so come hungry.'],
    ],
  },
  {
    title: 'Restring my old guitar',
    description: 'As we said on the phone. I have bought the strings.',
    category: 'arts',
    hours: 0.5,
    requester: 'lukasz',
    addressee: 'tom',
    ages: { posted: 0.9 },
  },
  {
    title: 'A game of chess and a chat',
    description: 'Any afternoon. I am rusty, so beginners are very welcome.',
    category: 'companionship',
    hours: 1.5,
    place: 'Mill Lane',
    privateDetails: '12 Mill Lane, the green door. 01632 960481.',
    requester: 'walter',
    ages: { posted: 5.1 },
  },
  {
    title: 'Mind the twins during parents’ evening',
    description: 'They will be fed and in pyjamas. Expect to read the same book four times.',
    category: 'childcare',
    hours: 2,
    due: { dayOffset: 11, time: '18:00' },
    place: 'Quay Street',
    requester: 'samir',
    ages: { posted: 3.2 },
  },
  {
    title: 'Rehang a garden gate',
    description: 'The top hinge has pulled out of the post. It needs a second pair of hands.',
    category: 'repairs',
    hours: 0.75,
    due: { dayOffset: 8 },
    place: 'Quay Street',
    requester: 'tom',
    ages: { posted: 1.1 },
  },
  {
    title: 'Move my photos to a new phone',
    description: 'Nine years of allotment pictures, and I would hate to lose a single marrow.',
    category: 'technology',
    hours: 1,
    requester: 'denise',
    ages: { posted: 0.2 },
  },
  {
    title: 'Lift to the eye clinic and back',
    description:
      'They are putting drops in, so I cannot drive home. The appointment takes about 40 minutes.',
    category: 'transport',
    hours: 1.5,
    due: { dayOffset: 1, time: '09:15' },
    place: 'Northgate',
    privateDetails: '7 Northgate, above the bakery. 07700 900318.',
    requester: 'ana',
    ages: { posted: 0.1 },
  },
];
