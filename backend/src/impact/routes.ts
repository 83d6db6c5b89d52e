import type { RouteHandler } from '../http/handlers';

export const impactHandlers: RouteHandler[] = [];
