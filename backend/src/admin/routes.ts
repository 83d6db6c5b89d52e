import { adminRoutes } from '@hourkin/domain/api/admin';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { countAttentionItems, listAttentionItems, updateAttentionItem } from './attention';
import { correctCredit } from './corrections';
import { getExchange, listMemberExchanges } from './exchanges';
import { listAdminLog } from './log';
import { enterMissingReview } from './missingReviews';
import { getRegionOptions } from './regionOptions';

export const adminHandlers: RouteHandler[] = [
  handleJson(adminRoutes.countAttentionItems, (context, { query }) =>
    countAttentionItems(context, query.status),
  ),
  handleJson(adminRoutes.listAttentionItems, (context, { query }) =>
    listAttentionItems(context, query),
  ),
  handleCommand(adminRoutes.updateAttentionItem, {
    execute: (context, { params, body }) => updateAttentionItem(context, params.subject_id, body),
  }),
  handleCommand(adminRoutes.enterMissingReview, {
    execute: (context, { body }) => enterMissingReview(context, body),
  }),
  handleJson(adminRoutes.listMemberExchanges, (context, { params, query }) =>
    listMemberExchanges(context, params.user_id, query),
  ),
  handleJson(adminRoutes.getExchange, (context, { params }) =>
    getExchange(context, params.exchange_id),
  ),
  handleCommand(adminRoutes.correctCredit, {
    execute: (context, { params, body }) => correctCredit(context, params.exchange_id, body),
    load: getExchange,
  }),
  handleJson(adminRoutes.getRegionOptions, ({ language }) =>
    Promise.resolve(getRegionOptions(language)),
  ),
  handleJson(adminRoutes.listAdminLog, (context, { query }) => listAdminLog(context, query)),
];
