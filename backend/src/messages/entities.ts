import { EntitySchema } from 'typeorm';
import { defineColumn, definePrimaryColumn } from '../db/columns';

interface MessageRow {
  id: string;
  community_id: string;
  thread_id: string;
  author_id: string;
  body: string;
  created_at: Date;
}

export const MessageEntity = new EntitySchema<MessageRow>({
  name: 'messages',
  columns: {
    id: definePrimaryColumn('uuid'),
    community_id: defineColumn('uuid'),
    thread_id: defineColumn('uuid'),
    author_id: defineColumn('uuid'),
    body: defineColumn('text'),
    created_at: defineColumn('timestamptz'),
  },
});

export const messageEntities = [MessageEntity];
