import type { Skill } from '@hourkin/domain/skills';

interface SamplePerson {
  display_name: string;
  bio: string;
  offered_skills: Skill[];
}

export const SAMPLE_PEOPLE = {
  denise: {
    display_name: 'Denise Okafor',
    bio: 'I keep the time bank ticking and the allotment weeded. Ask me anything.',
    offered_skills: ['gardening', 'events', 'paperwork'],
  },
  priya: {
    display_name: 'Priya Nair',
    bio: 'Nursing student with a bike, a free Saturday and a soft spot for old laptops.',
    offered_skills: ['gardening', 'technology', 'transport'],
  },
  walter: {
    display_name: 'Walter Hughes',
    bio: 'Retired joiner, on Mill Lane since 1971. Slower on ladders than I was.',
    offered_skills: ['repairs', 'companionship'],
  },
  tom: {
    display_name: 'Tom Weller',
    bio: 'Postman by morning, guitar teacher by evening.',
    offered_skills: ['arts', 'errands', 'pets'],
  },
  ana: {
    display_name: 'Ana Ruiz',
    bio: 'From Valencia. I cook for ten even when there are two of us.',
    offered_skills: ['cooking', 'languages'],
  },
  lukasz: {
    display_name: 'Łukasz Wójcik',
    bio: 'I have a van and most of the tools.',
    offered_skills: ['repairs', 'transport'],
  },
  mei: {
    display_name: 'Mei Chen',
    bio: 'Maths teacher. Tai chi in the park on Sundays, all welcome.',
    offered_skills: ['tutoring', 'wellbeing'],
  },
  samir: {
    display_name: 'Samir Haddad',
    bio: 'New to Quay Street, with twins and a spaniel.',
    offered_skills: ['childcare', 'household'],
  },
} satisfies Record<string, SamplePerson>;

export type SampleName = keyof typeof SAMPLE_PEOPLE;

export const getSampleCredentials = (name: SampleName) => ({
  email: `${name}@example.org`,
  password: 'riverside-hours',
});

export const SAMPLE_LOGINS = [
  { ...getSampleCredentials('denise'), description: 'coordinator (admin)' },
  { ...getSampleCredentials('priya'), description: 'volunteer' },
  { ...getSampleCredentials('walter'), description: 'member with a review due' },
  { ...getSampleCredentials('tom'), description: 'teacher' },
];
