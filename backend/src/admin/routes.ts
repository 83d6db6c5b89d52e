import type { RouteHandler } from '../http/handlers';

export const adminHandlers: RouteHandler[] = [];
