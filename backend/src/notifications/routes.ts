import type { RouteHandler } from '../http/handlers';

export const notificationHandlers: RouteHandler[] = [];
