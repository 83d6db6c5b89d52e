import type { ColumnType, EntitySchemaColumnOptions } from 'typeorm';

// Migrations own defaults, constraints and indexes. Entities declare only names and types.

export const defineColumn = (type: ColumnType): EntitySchemaColumnOptions => ({ type });

export const defineNullableColumn = (type: ColumnType): EntitySchemaColumnOptions => ({
  type,
  nullable: true,
});

export const definePrimaryColumn = (type: ColumnType): EntitySchemaColumnOptions => ({
  type,
  primary: true,
});

export const defineArrayColumn = (type: ColumnType): EntitySchemaColumnOptions => ({
  type,
  array: true,
});
