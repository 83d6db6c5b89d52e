import type { OfferFields } from '@hourkin/domain/api/offers';
import type { SampleName } from '../people';

export interface SampleClass {
  fields: Omit<OfferFields, 'starts_at'>;
  teacher: SampleName;
  /** Days from today. */
  dayOffset: number;
  time: string;
  participants: SampleName[];
  messages?: [author: SampleName, body: string][];
  /** Set for a class that was held. */
  attendees?: SampleName[];
  reviews?: [author: SampleName, stars: number, comment: string][];
}

const GUITAR_FIELDS = {
  title: 'Guitar for beginners',
  description:
    'Three chords and one whole song by the end of the hour. I have two spare guitars, so say if you need one.',
  skill: 'arts',
  seats: 6,
  minutes: 60,
  place: 'Riverside Hall',
} as const;

export const SAMPLE_CLASSES: SampleClass[] = [
  {
    fields: {
      ...GUITAR_FIELDS,
      title: 'A day of folk songs',
      description: 'Bring lunch and any instrument.',
      minutes: 270,
    },
    teacher: 'tom',
    dayOffset: -40,
    time: '10:00',
    participants: ['ana', 'lukasz'],
    attendees: ['ana', 'lukasz'],
    reviews: [['lukasz', 5, 'I came for the lunch and stayed for the singing.']],
  },
  {
    fields: GUITAR_FIELDS,
    teacher: 'tom',
    dayOffset: -11,
    time: '18:30',
    participants: ['priya', 'mei', 'denise', 'walter'],
    attendees: ['priya', 'mei', 'denise'],
    reviews: [
      ['priya', 5, 'Sore fingers and a big grin. Tom never makes you feel slow.'],
      ['mei', 4, 'Clear and kind. I would have liked another half hour.'],
    ],
  },
  {
    fields: {
      title: 'Fix a dripping tap',
      description: 'Washers, cartridges and where the stopcock hides. We practise on real taps.',
      skill: 'repairs',
      seats: 4,
      minutes: 90,
      place: 'The boat shed',
    },
    teacher: 'lukasz',
    dayOffset: -2,
    time: '17:00',
    participants: ['samir', 'ana', 'mei'],
    attendees: ['samir', 'ana'],
  },
  {
    fields: {
      ...GUITAR_FIELDS,
      title: 'Ukulele in an evening',
      description: 'Four strings and no experience needed. Instruments are provided.',
      minutes: 90,
    },
    teacher: 'tom',
    dayOffset: -1,
    time: '19:00',
    participants: ['walter', 'samir', 'ana', 'denise'],
  },
  {
    fields: {
      title: 'Tai chi in the park',
      description: 'Slow, gentle movement for every age. It can all be done from a bench.',
      skill: 'wellbeing',
      seats: 12,
      minutes: 45,
      place: 'By the bandstand',
    },
    teacher: 'mei',
    dayOffset: 2,
    time: '09:30',
    participants: ['denise', 'samir', 'ana'],
  },
  {
    fields: GUITAR_FIELDS,
    teacher: 'tom',
    dayOffset: 3,
    time: '18:30',
    participants: ['priya', 'walter', 'mei', 'lukasz'],
    messages: [
      ['tom', 'We are in the small room this week. Use the side door by the bike racks.'],
      ['walter', 'May I borrow one of the spare guitars?'],
      ['tom', 'Of course, Walter. It will be tuned and waiting.'],
      ['priya', 'I can walk over with you, Walter. Ten past six at your gate?'],
    ],
  },
  {
    fields: {
      title: 'Paella from scratch',
      description: 'My grandmother’s recipe, cooked together and eaten together. Bring an apron.',
      skill: 'cooking',
      seats: 4,
      minutes: 150,
      place: 'Hall kitchen',
    },
    teacher: 'ana',
    dayOffset: 6,
    time: '11:00',
    participants: ['tom', 'denise', 'lukasz', 'samir'],
  },
  {
    fields: {
      title: 'Video calls with the family',
      description: 'Bring your own phone or tablet. You will go home able to start a call.',
      skill: 'technology',
      seats: 5,
      minutes: 90,
      place: 'Library, room 2',
    },
    teacher: 'priya',
    dayOffset: 9,
    time: '14:00',
    participants: ['ana'],
  },
];
