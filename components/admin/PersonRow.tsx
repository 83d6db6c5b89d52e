import type { MemberSummary } from '@hourkin/domain/api/common';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';

interface PersonRowProps {
  member: MemberSummary;
  subtitle: string;
}

/** A member's part in an exchange or a report. It links to the screen that manages them. */
export const PersonRow = ({ member, subtitle }: PersonRowProps) => (
  <ListRow
    href={`/admin/members/${member.id}`}
    leading={<Avatar member={member} />}
    title={member.display_name}
    isTitleStrong
    subtitle={subtitle}
    trailing={<Chevron />}
  />
);
