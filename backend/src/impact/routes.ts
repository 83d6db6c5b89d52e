import { pipeline } from 'node:stream/promises';
import { impactRoutes } from '@hourkin/domain/api/impact';
import type { Response } from 'express';
import * as v from 'valibot';
import { handleHttp, handleJson, type RouteHandler } from '../http/handlers';
import { generateLedgerCsv } from './ledgerCsv';
import { generateMembersCsv } from './membersCsv';
import { getImpactReport } from './report';
import { renderImpactPdf } from './reportPdf';

const DisconnectErrorSchema = v.object({ code: v.literal('ERR_STREAM_PREMATURE_CLOSE') });

/** Sends `chunks` at the client's pace. A cancelled download is not a server error. */
const streamFile = async (response: Response, fileName: string, chunks: AsyncIterable<string>) => {
  try {
    await pipeline(chunks, response.attachment(fileName));
  } catch (error) {
    if (!v.is(DisconnectErrorSchema, error)) throw error;
  }
};

export const impactHandlers: RouteHandler[] = [
  handleJson(impactRoutes.getImpactReport, (context, { query }) => getImpactReport(context, query)),
  handleHttp(impactRoutes.downloadImpactReport, async (context, { query }, { response }) => {
    const pdf = await renderImpactPdf(context, query);
    response.attachment('impact-report.pdf').send(pdf);
  }),
  handleHttp(impactRoutes.downloadLedgerCsv, (context, { query }, { response }) =>
    streamFile(response, 'ledger.csv', generateLedgerCsv(context, query)),
  ),
  handleHttp(impactRoutes.downloadMembersCsv, (context, _input, { response }) =>
    streamFile(response, 'members.csv', generateMembersCsv(context)),
  ),
];
