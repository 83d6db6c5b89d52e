import { sharedImpact } from '@hourkin/domain/locales/en/impact';

export const impact = {
  ...sharedImpact,
  csv: {
    columns: {
      workedOn: 'Date',
      member: 'Member',
      title: 'Title',
      category: 'Category',
      reason: 'Reason',
      hours: 'Hours',
      minutes: 'Minutes',
      clockHours: 'Clock hours given',
      note: 'Note',
      recordedAt: 'Recorded at (UTC)',
      memberId: 'Member ID',
      subjectId: 'Request or class ID',
      refId: 'Transaction ID',
      email: 'E-mail',
      role: 'Role',
      status: 'Status',
      joinedOn: 'Joined',
      given: 'Hours earned',
      received: 'Hours spent',
      balance: 'Balance',
      offeredSkills: 'Skills offered',
    },
    reasons: {
      service_given: 'Help given',
      service_received: 'Help received',
      class_taught: 'Class taught',
      class_attended: 'Class attended',
      correction: 'Correction',
    },
    roles: { member: 'Member', admin: 'Admin' },
    statuses: { active: 'Active', removed: 'Removed', left: 'Left' },
  },
} as const;
