import type { CalendarEntry, IcsRoute } from '@hourkin/domain/calendar';
import type { MemberContext } from '../context';
import { handleHttp, type RouteHandler } from '../http/handlers';
import { buildIcs } from './ics';

/** Answers a `/:id/ics` route with the iCalendar file of the entry that `loadEntry` returns. */
export const handleIcs = (
  route: IcsRoute,
  loadEntry: (context: MemberContext, id: string) => Promise<CalendarEntry>,
): RouteHandler =>
  handleHttp(route, async (context, { params }, { response }) => {
    const entry = await loadEntry(context, params.id);
    const pageUrl = context.settings.PUBLIC_URL + route.path.replace(':id/ics', params.id);
    response.attachment(`${entry.id}.ics`).send(buildIcs(entry, pageUrl));
  });
