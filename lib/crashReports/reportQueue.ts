/** Bounds the queue on a server that has no Sentry DSN, where no sender ever connects. */
const MAX_QUEUED_REPORTS = 10;

export interface CrashReport {
  error: unknown;
  /** For a failed API call: its route pattern, such as `GET /posts/:id`, and its status. */
  tags?: { route: string; status: number };
}

type ReportSender = (report: CrashReport) => void;

const queuedReports: CrashReport[] = [];
let sendReport: ReportSender | undefined;

export const submitCrashReport = (report: CrashReport): void => {
  if (sendReport) sendReport(report);
  else if (queuedReports.length < MAX_QUEUED_REPORTS) queuedReports.push(report);
};

/** Passes the queued reports, and every later one, to `sender`. */
export const connectReportSender = (sender: ReportSender): void => {
  sendReport = sender;
  for (const report of queuedReports.splice(0)) sender(report);
};
