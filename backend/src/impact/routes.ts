import { pipeline } from 'node:stream/promises';
import { impactRoutes } from '@hourkin/domain/api/impact';
import { handleHttp, handleJson, type RouteHandler } from '../http/handlers';
import { generateLedgerCsv } from './ledgerCsv';
import { generateMembersCsv } from './membersCsv';
import { getImpactReport } from './report';
import { renderImpactPdf } from './reportPdf';

export const impactHandlers: RouteHandler[] = [
  handleJson(impactRoutes.getImpactReport, (context, { query }) => getImpactReport(context, query)),
  handleHttp(impactRoutes.downloadImpactReport, async (context, { query }, { response }) => {
    const pdf = await renderImpactPdf(context, query);
    response.attachment('impact-report.pdf').send(pdf);
  }),
  handleHttp(impactRoutes.downloadLedgerCsv, (context, { query }, { response }) =>
    pipeline(generateLedgerCsv(context, query), response.attachment('ledger.csv')),
  ),
  handleHttp(impactRoutes.downloadMembersCsv, (context, _input, { response }) =>
    pipeline(generateMembersCsv(context), response.attachment('members.csv')),
  ),
];
