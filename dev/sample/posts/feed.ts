import type { BadgeCode } from '@hourkin/domain/badges';
import type { IllustrationName } from '../../files/illustrations';
import type { SampleName } from '../people';

export interface SamplePost {
  author: SampleName;
  hoursAgo: number;
  body?: string;
  mentions?: SampleName[];
  /** Descriptions, by illustration. */
  images?: [IllustrationName, string][];
  document?: { name: string; bytes: number };
  committeeName?: string;
  eventTitle?: string;
  /** One of the author's closed requests, for a thank-you. */
  requestTitle?: string;
  badgeCode?: BadgeCode;
  thankedBy?: SampleName[];
  replies?: [SampleName, string][];
  moderation?: 'pinPost' | 'hidePost';
}

/** Oldest first. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'denise',
    hoursAgo: 960,
    body: [
      'New here? Start by asking for something.',
      'You do not need any hours to ask. A balance below zero only means that a neighbour had the pleasure of helping you first, and the time bank works best when hours keep moving.',
      'Small things are perfect: a lift, a hem, a form that makes no sense. When the help is done, you each leave a review and the hours are credited.',
      'There is a printable guide at https://example.org/riverside-guide, and I am in the library on Tuesday mornings.',
    ].join('\n\n'),
    thankedBy: ['walter', 'samir', 'mei', 'ana'],
    moderation: 'pinPost',
  },
  {
    author: 'lukasz',
    hoursAgo: 460,
    body: 'Repair café score: four toasters, two chairs and one very old radio. Only the radio beat us.',
    committeeName: 'Hall committee',
    images: [
      ['hall', 'Riverside Hall from the street'],
      ['soup', 'A bowl of soup and a loaf'],
      ['guitar', 'Tom’s guitar'],
    ],
    thankedBy: ['tom', 'walter', 'denise', 'mei', 'priya'],
    replies: [['walter', 'I have not given up on that radio.']],
  },
  {
    author: 'samir',
    hoursAgo: 200,
    body: 'My cousin sells garden furniture at very good prices. Ask me for the catalogue!',
    moderation: 'hidePost',
  },
  {
    author: 'mei',
    hoursAgo: 140,
    body: 'The river at seven this morning, after tai chi. There is room for more of us on Sundays.',
    images: [['river', 'The river and the bridge in the early light']],
    thankedBy: ['ana', 'walter', 'samir'],
  },
  {
    author: 'ana',
    hoursAgo: 96,
    body: 'I was dreading that morning, and I came home smiling.',
    requestTitle: 'Lift to the clinic',
    thankedBy: ['denise', 'mei', 'tom', 'walter'],
    replies: [['priya', 'Any time, Ana. I am still thinking about the tortilla.']],
  },
  {
    author: 'samir',
    hoursAgo: 52,
    body: 'The twins check on their vegetable bed every morning before school. @Walter Hughes, they would like to know how long a bean takes.',
    mentions: ['walter'],
    committeeName: 'Garden committee',
    images: [
      ['garden', 'Raised beds with rows of seedlings'],
      ['gate', 'The gate to the Mill Lane plots'],
    ],
    thankedBy: ['denise', 'priya', 'walter', 'ana', 'mei'],
    replies: [['walter', 'Ten days, if nobody digs it up to look.']],
  },
  {
    author: 'tom',
    hoursAgo: 25,
    body: 'Chord sheets for Thursday, @Priya Nair.',
    mentions: ['priya'],
    document: { name: 'First chords.pdf', bytes: 412 * 1024 },
    thankedBy: ['priya', 'mei', 'samir', 'ana'],
  },
  {
    author: 'denise',
    hoursAgo: 2.2,
    body: 'The beds are built. Bring gloves, and we will bring the soup.',
    committeeName: 'Garden committee',
    eventTitle: 'Spring planting day',
    thankedBy: ['priya', 'tom', 'ana', 'samir', 'mei', 'lukasz'],
    replies: [
      ['ana', 'Lentil or tomato? I can do both if someone lends me a second pot.'],
      ['lukasz', 'I am away that day, but I will drop off a pot and the compost on Friday.'],
      ['walter', 'I will bring a stool and give advice.'],
    ],
  },
  {
    author: 'priya',
    hoursAgo: 1,
    badgeCode: 'hours_10',
    thankedBy: ['denise', 'walter', 'tom', 'ana', 'samir', 'mei', 'lukasz'],
    replies: [
      ['walter', 'Three of those were mine. Well done, Priya.'],
      ['denise', 'And all while studying for exams!'],
    ],
  },
];
