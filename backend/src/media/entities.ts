import { EntitySchema } from 'typeorm';
import { defineColumn, defineNullableColumn, definePrimaryColumn } from '../db/columns';

export interface UploadRow {
  storage_key: string;
  uploader_id: string;
  kind: 'image' | 'document';
  file_name: string;
  bytes: number;
  mime: string;
  width: number | null;
  height: number | null;
  placeholder: string | null;
  created_at: Date;
  attached_at: Date | null;
}

export const UploadEntity = new EntitySchema<UploadRow>({
  name: 'uploads',
  columns: {
    storage_key: definePrimaryColumn('text'),
    uploader_id: defineColumn('uuid'),
    kind: defineColumn('text'),
    file_name: defineColumn('text'),
    bytes: defineColumn('integer'),
    mime: defineColumn('text'),
    width: defineNullableColumn('integer'),
    height: defineNullableColumn('integer'),
    placeholder: defineNullableColumn('text'),
    created_at: defineColumn('timestamptz'),
    attached_at: defineNullableColumn('timestamptz'),
  },
});

export const mediaEntities = [UploadEntity];
