import type { MigrationInterface, QueryRunner } from 'typeorm';

/** TypeORM orders migrations by the 13-digit timestamp that ends `name`. */
export const defineSqlMigration = (name: string, sql: string): new () => MigrationInterface =>
  class {
    name = name;

    async up(queryRunner: QueryRunner): Promise<void> {
      await queryRunner.query(sql);
    }

    down(): Promise<void> {
      return Promise.reject(new Error(`Migration ${name} is forward-only; restore a backup`));
    }
  };
