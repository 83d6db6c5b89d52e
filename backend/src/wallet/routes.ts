import { walletRoutes } from '@hourkin/domain/api/wallet';
import { handleHttp, handleJson, type RouteHandler } from '../http/handlers';
import { getBalanceSnapshot, getWallet, listLedgerEntries } from './queries';
import { listStatementLines, summarizeStatement } from './statement';
import { renderStatementPdf } from './statementPdf';

export const walletHandlers: RouteHandler[] = [
  handleJson(walletRoutes.getWallet, getWallet),
  handleJson(walletRoutes.getBalanceSnapshot, getBalanceSnapshot),
  handleJson(walletRoutes.listLedgerEntries, (context, { query }) =>
    listLedgerEntries(context, query),
  ),
  handleJson(walletRoutes.getStatementSummary, async (context, { query }) =>
    summarizeStatement(await listStatementLines(context, query)),
  ),
  handleHttp(walletRoutes.downloadStatement, async (context, { query }, { response }) => {
    const pdf = await renderStatementPdf(context, query);
    response.attachment('statement.pdf').send(pdf);
  }),
];
