import type { Edit, EntityName, Fields } from '@spinehound/types';

const FREE_CAPACITY = 3;

interface Register {
  value: Fields[string];
  stampMs: number;
}

export interface ModelRow {
  id: string;
  entity: EntityName;
  registers: Record<string, Register>;
}

/** States what the server must hold. It deliberately shares no code with the product's merge. */
export class ReferenceModel {
  state = { rows: new Map<string, ModelRow>(), editIds: new Set<string>() };

  applyBatch(edits: Edit[], nowMs: number): void {
    for (const edit of edits) {
      if (!this.state.editIds.has(edit.id)) this.applyEdit(edit, nowMs);
      this.state.editIds.add(edit.id);
    }
    this.deactivateExcessBooks();
  }

  listVisibleRows(): ModelRow[] {
    return [...this.state.rows.values()].filter((row) => this.isVisible(row));
  }

  private isVisible({ registers }: ModelRow): boolean {
    if (registers.deleted?.value) return false;
    const parent = this.state.rows.get(String((registers.shelfId ?? registers.libraryId)?.value));
    return !parent || this.isVisible(parent);
  }

  private applyEdit(
    { entity, entityId: id, fields, stamps, updatedAt }: Edit,
    nowMs: number,
  ): void {
    const row: ModelRow = this.state.rows.get(id) ?? { id, entity, registers: {} };
    this.state.rows.set(id, row);
    for (const [field, value] of Object.entries(fields)) {
      const current = row.registers[field] ?? { value: null, stampMs: -Infinity };
      let stampMs = Date.parse(stamps?.[field] ?? updatedAt);
      if (stampMs > nowMs) stampMs = Math.max(nowMs, current.stampMs + 1);
      const winsTie = JSON.stringify(value) > JSON.stringify(current.value);
      if (stampMs > current.stampMs || (stampMs === current.stampMs && winsTie)) {
        row.registers[field] = { value, stampMs };
      }
    }
  }

  private deactivateExcessBooks(): void {
    const activations = this.listVisibleRows()
      .toSorted((left, right) => (left.id < right.id ? -1 : 1))
      .flatMap(({ registers }) => (registers.active?.value ? registers.active : []))
      .toSorted((left, right) => left.stampMs - right.stampMs);
    for (const register of activations.slice(FREE_CAPACITY)) {
      register.value = false;
      register.stampMs += 1;
    }
  }
}
