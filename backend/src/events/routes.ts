import type { RouteHandler } from '../http/handlers';

export const eventHandlers: RouteHandler[] = [];
