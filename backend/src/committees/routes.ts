import { committeeRoutes } from '@hourkin/domain/api/committees';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { addCommitteeMember, removeCommitteeMember } from './members';
import { getCommittee, listCommitteeMembers, listCommittees } from './queries';
import { createCommittee, deleteCommittee, updateCommittee } from './service';

export const committeeHandlers: RouteHandler[] = [
  handleJson(committeeRoutes.listCommittees, (context, { query }) =>
    listCommittees(context, query),
  ),
  handleJson(committeeRoutes.getCommittee, (context, { params }) =>
    getCommittee(context, params.id),
  ),
  handleJson(committeeRoutes.listCommitteeMembers, (context, { params, query }) =>
    listCommitteeMembers(context, params.id, query),
  ),
  handleCommand(committeeRoutes.createCommittee, {
    execute: (context, { body }) => createCommittee(context, body.name),
    load: getCommittee,
  }),
  handleCommand(committeeRoutes.updateCommittee, {
    execute: (context, { params, body }) => updateCommittee(context, params.id, body),
    load: getCommittee,
  }),
  handleCommand(committeeRoutes.deleteCommittee, {
    execute: (context, { params }) => deleteCommittee(context, params.id),
  }),
  handleCommand(committeeRoutes.addCommitteeMember, {
    execute: (context, { params, body }) => addCommitteeMember(context, params.id, body.user_id),
    load: getCommittee,
  }),
  handleCommand(committeeRoutes.removeCommitteeMember, {
    execute: (context, { params }) => removeCommitteeMember(context, params.id, params.user_id),
    load: getCommittee,
  }),
];
