import type { RouteHandler } from '../http/handlers';

export const moderationHandlers: RouteHandler[] = [];
