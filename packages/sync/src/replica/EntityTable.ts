import type { SyncedRow } from '@spinehound/types';
import type { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

/** The undeleted rows of one entity as typed objects, which keep their identity until changed. */
export class EntityTable<Entity> {
  private readonly entities = new Map<string, Entity>();
  private cachedList: Entity[] | undefined;

  constructor(private readonly schema: z.ZodType<Entity>) {}

  /** A row that lacks required fields, because its creation was rejected, is left out. */
  setRow(id: string, row: SyncedRow | undefined): void {
    const entity = row && !row.fields.deleted ? this.parseRow(row) : undefined;
    if (shallow(entity, this.entities.get(id))) return;
    if (entity) this.entities.set(id, entity);
    else this.entities.delete(id);
    this.cachedList = undefined;
  }

  listEntities(): readonly Entity[] {
    return (this.cachedList ??= [...this.entities.values()]);
  }

  private parseRow({ entityId, fields, stamps }: SyncedRow): Entity | undefined {
    const activeChangedAt = stamps.active ?? fields.createdAt;
    // The spread is last because V8 adds properties to a spread copy slowly.
    return this.schema.safeParse({ id: entityId, activeChangedAt, ...fields }).data;
  }
}
