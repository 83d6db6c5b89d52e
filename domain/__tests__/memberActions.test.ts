import { expect, it } from 'vitest';
import { listMemberActions } from '../memberActions';

const MEMBER = {
  id: 'member',
  role: 'member',
  status: 'active',
  has_left: false,
  is_owner: false,
} as const;
const ADMIN = { id: 'viewer', isOwner: false };

it.each([
  ['a member', {}, ['promote', 'remove']],
  ['another admin', { role: 'admin' }, ['demote', 'remove']],
  ['the owner', { role: 'admin', is_owner: true }, []],
  ['themselves', { id: ADMIN.id, role: 'admin' }, ['stepDown']],
  ['a removed member', { status: 'removed' }, ['restore']],
  ['a member who left', { status: 'removed', has_left: true }, ['bar']],
] as const)("lists an admin's actions on %s", (_description, overrides, expected) => {
  expect(listMemberActions({ ...MEMBER, ...overrides }, ADMIN)).toEqual(expected);
});

it('offers the owner an ownership transfer', () => {
  expect(listMemberActions(MEMBER, { ...ADMIN, isOwner: true })).toContain('transfer');
});
