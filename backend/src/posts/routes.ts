import type { RouteHandler } from '../http/handlers';

export const postHandlers: RouteHandler[] = [];
