import { resolveLocale } from '@hourkin/domain/languages';
import type { Request } from 'express';

export const resolveRequestLocale = (request: Request) => resolveLocale(request.acceptsLanguages());
