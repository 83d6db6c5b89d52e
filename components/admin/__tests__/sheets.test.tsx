import { fireEvent, render, screen } from '@testing-library/react-native';
import { MemberProviders } from '@/components/__tests__/support';
import { CorrectionSheet } from '../CorrectionSheet';
import { MissingReviewSheet } from '../MissingReviewSheet';

const PRIYA = { id: 'priya', display_name: 'Priya Nair' };
const WALTER = { id: 'walter', display_name: 'Walter Hughes' };
const DENISE = { id: 'denise', display_name: 'Denise Okafor' };

const renderAsAdmin = (sheet, userId = 'admin') =>
  render(
    <MemberProviders userId={userId} role="admin">
      {sheet}
    </MemberProviders>,
  );

describe('CorrectionSheet', () => {
  const exchange = {
    subject_type: 'class',
    giver: PRIYA,
    receivers: [DENISE, WALTER].map((member) => ({ member, minutes: 120 })),
  };

  const enterHours = async (userId, text) => {
    renderAsAdmin(<CorrectionSheet isOpen onClose={jest.fn()} exchange={exchange} />, userId);
    fireEvent.changeText(await screen.findByLabelText('The right hours, each'), text);
  };

  test('previews the total refund to all attendees', async () => {
    await enterHours('admin', '1,5');

    expect(screen.getByText(/^1\.00\sh in all goes back from Priya to 2 people/)).toBeOnTheScreen();
  });

  test('excludes the admin who attended from the refund', async () => {
    await enterHours(DENISE.id, '1,5');

    expect(screen.getByText(/^0\.50\sh goes back from Priya to Walter/)).toBeOnTheScreen();
  });
});

describe('MissingReviewSheet', () => {
  test.each([
    ['shows', 'requester', WALTER, 1],
    ['omits', 'volunteer', PRIYA, 0],
  ])("%s the hours field in the %s's review", async (_verb, _role, reviewer, fieldCount) => {
    const item = {
      subject_type: 'request',
      member: WALTER,
      other_member: PRIYA,
      logged_minutes: 120,
      missing_reviewers: [reviewer],
    };

    renderAsAdmin(<MissingReviewSheet isOpen onClose={jest.fn()} item={item} />);

    await screen.findByRole('button', { name: 'Save review' });
    expect(screen.queryAllByLabelText('Hours to credit')).toHaveLength(fieldCount);
  });
});
