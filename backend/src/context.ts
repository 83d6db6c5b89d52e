import type { Role } from '@hourkin/domain/api/communities';
import type { Language, Locale } from '@hourkin/domain/languages';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';
import type { RateLimiter } from './db/rateLimiter';
import type { StreamRegistry } from './live/streamRegistry';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

export interface ServiceContext {
  /** Inside a transaction, that transaction's manager. Services use no other manager. */
  db: EntityManager;
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  rateLimiter: RateLimiter;
  streams: StreamRegistry;
}

export interface RequestContext extends ServiceContext {
  ipAddress: string;
  userAgent: string;
  language: Language;
  locale: Locale;
  bearerToken: string | null;
}

export interface UserContext extends RequestContext {
  userId: string;
  sessionId: string;
}

/** The caller is an active member of `communityId`. */
export interface MemberContext extends UserContext {
  communityId: string;
  role: Role;
}

/** The part of a MemberContext that jobs can also supply. */
export type CommunityScope = Pick<MemberContext, 'db' | 'communityId'>;
