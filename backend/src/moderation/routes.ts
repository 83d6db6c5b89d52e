import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { removeReportedContent } from './contentRemoval';
import { createReport, getReport, getReportReceipt, resolveReport } from './reports';

export const moderationHandlers: RouteHandler[] = [
  handleCommand(moderationRoutes.createReport, {
    execute: (context, { body }) => createReport(context, body),
    load: getReportReceipt,
  }),
  handleJson(moderationRoutes.getReport, (context, { params }) => getReport(context, params.id)),
  handleCommand(moderationRoutes.removeReportedContent, {
    execute: (context, { params }) => removeReportedContent(context, params.id),
    load: getReport,
  }),
  handleCommand(moderationRoutes.resolveReport, {
    execute: (context, { params }) => resolveReport(context, params.id),
    load: getReport,
  }),
  handleCommand(moderationRoutes.blockMember, {
    execute: (context, { params }) => blockMember(context, params.user_id),
  }),
  handleJson(moderationRoutes.listBlockedMembers, (context, { query }) =>
    listBlockedMembers(context, query),
  ),
  handleCommand(moderationRoutes.unblockMember, {
    execute: (context, { params }) => unblockMember(context, params.user_id),
  }),
];
