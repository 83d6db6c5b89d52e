import type { RouteHandler } from '../http/handlers';

export const requestHandlers: RouteHandler[] = [];
