import type { RouteHandler } from '../http/handlers';

export const mediaHandlers: RouteHandler[] = [];
