import type { Edit, Fields, PushResponse } from '@spinehound/types';
import type { Rejection } from '../replica/format';
import type { Replica, ReplicaUpdate } from '../replica/Replica';

function getText(value: Fields[string] | undefined): string | null {
  return typeof value === 'string' ? value : null;
}

function createRejection(replica: Replica, edit: Edit, code: string): Rejection {
  const { title, name, author } = { ...replica.view.getMergedRow(edit)?.fields, ...edit.fields };
  return {
    editId: edit.id,
    code,
    entity: edit.entity,
    title: getText(title ?? name),
    author: getText(author),
  };
}

/** Moves the `rejected` edits from the queue to the rejections, unless another instance has. */
export function planRejections(
  replica: Replica,
  rejected: PushResponse['rejected'],
): ReplicaUpdate {
  const rejections = rejected.flatMap(({ id, code }) => {
    const edit = replica.edits.getItem(id);
    return edit ? createRejection(replica, edit, code) : [];
  });
  return { edits: { removeKeys: rejected.map(({ id }) => id) }, rejections: { put: rejections } };
}
