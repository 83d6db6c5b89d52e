import type { RouteHandler } from '../http/handlers';

export const accountHandlers: RouteHandler[] = [];
