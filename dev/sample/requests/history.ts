import type { Skill } from '@hourkin/domain/skills';
import type { SampleName } from '../people';

type PastExchange = [
  daysAgo: number,
  requester: SampleName,
  volunteer: SampleName,
  category: Skill,
  hours: number,
  title: string,
  stars: number,
  requesterComment: string,
  volunteerComment?: string,
];

/** Oldest first, because ledger rows keep the order in which they are written. */
// prettier-ignore
export const PAST_EXCHANGES: PastExchange[] = [
  [150, 'denise', 'walter', 'repairs', 2, 'Mend the noticeboard at the hall', 5, 'Better than new, and he planed the door while he was there.', 'Good to have a chisel in my hand again.'],
  [143, 'walter', 'denise', 'paperwork', 1.5, 'Help with my pension forms', 5, 'Denise made twelve pages feel like two.'],
  [131, 'ana', 'lukasz', 'transport', 3, 'Collect a sofa from across town', 5, 'Three flights of stairs and still smiling.', 'Paid in hours and in tortilla.'],
  [120, 'tom', 'ana', 'languages', 2, 'Spanish practice before my holiday', 5, 'I ordered dinner in Seville and the right dinner came.'],
  [112, 'mei', 'tom', 'pets', 2.5, 'Feed the cat for a long weekend', 5, 'A photo every day. I think she prefers Tom now.'],
  [103, 'lukasz', 'mei', 'tutoring', 3, 'Fractions with my daughter', 5, 'Zosia asked when Mei is coming back. For maths!', 'She is quicker than she thinks.'],
  [92, 'walter', 'priya', 'gardening', 2, 'Prune the apple tree', 5, 'Cheerful, careful, and she took the branches away.', 'Walter knows every tree on the lane by name.'],
  [86, 'ana', 'walter', 'repairs', 1.25, 'Fix a sticking kitchen drawer', 5, 'It closes with one finger now.'],
  [79, 'denise', 'ana', 'cooking', 4, 'Cook for the harvest lunch', 5, 'Forty people fed and not a grain of rice left.', 'The best noise is a full hall eating.'],
  [73, 'mei', 'priya', 'technology', 1, 'Get the printer talking to the laptop', 5, 'Solved in an hour what I had fought for a month.'],
  [66, 'samir', 'lukasz', 'transport', 4, 'Help us move in to Quay Street', 5, 'We knew nobody here that morning. Thank you, Łukasz.', 'Welcome to the street.'],
  [61, 'tom', 'priya', 'gardening', 1.5, 'Plant bulbs along the front path', 4, 'Neat rows, and good advice about the squirrels.'],
  [55, 'priya', 'walter', 'repairs', 2, 'Put up shelves for my textbooks', 5, 'Dead level, and he showed me how to do the next ones.', 'A quick learner with a steady hand.'],
  [50, 'walter', 'tom', 'errands', 1.5, 'Weekly shop while my knee mends', 5, 'Remembered the marmalade, which I had not.'],
  [46, 'lukasz', 'denise', 'paperwork', 2, 'Check my tenancy agreement', 5, 'She found the clause that I was worried about.'],
  [42, 'samir', 'priya', 'gardening', 1.5, 'Dig a vegetable bed with the twins', 5, 'Endless patience with two muddy five-year-olds.', 'We named all the worms.'],
  [37, 'mei', 'samir', 'household', 2.5, 'Paint the spare room', 4, 'Tidy work and good company.'],
  [33, 'walter', 'ana', 'cooking', 2, 'A few dinners for the freezer', 5, 'I have never eaten so well.', 'He told me about the quay in the seventies while I chopped.'],
  [29, 'walter', 'priya', 'technology', 1, 'Video calls with my granddaughter', 5, 'I read her a bedtime story in Canada.', 'He had it on the second try.'],
  [25, 'samir', 'walter', 'repairs', 4, 'Build bunk beds', 5, 'Solid as a ship. The twins call him Captain Walter.'],
  [21, 'priya', 'mei', 'tutoring', 1, 'Revise drug calculations', 5, 'Clear and calm. I passed!'],
  [18, 'tom', 'priya', 'technology', 1, 'Back up my recordings', 5, 'Twenty years of songs, safe at last.'],
  [15, 'ana', 'denise', 'gardening', 2.5, 'Start a herb bed on the balcony', 5, 'She even brought cuttings from her own plot.'],
  [12, 'denise', 'priya', 'technology', 2, 'Set up a laptop', 5, 'She explained every step and wrote it down for me.', 'Lovely afternoon, excellent ginger cake.'],
  [8, 'walter', 'lukasz', 'transport', 1.25, 'Take the old wardrobe to the tip', 5, 'On time to the minute.'],
  [5, 'ana', 'priya', 'transport', 1.5, 'Lift to the clinic', 5, 'She waited with me and made me laugh the whole time.', 'Any time, Ana.'],
];
