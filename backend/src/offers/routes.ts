import type { RouteHandler } from '../http/handlers';

export const offerHandlers: RouteHandler[] = [];
