import type { RouteHandler } from '../http/handlers';

export const walletHandlers: RouteHandler[] = [];
