import type { RouteHandler } from '../http/handlers';

export const committeeHandlers: RouteHandler[] = [];
