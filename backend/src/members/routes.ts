import type { RouteHandler } from '../http/handlers';

export const memberHandlers: RouteHandler[] = [];
