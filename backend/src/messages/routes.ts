import type { RouteHandler } from '../http/handlers';

export const messageHandlers: RouteHandler[] = [];
