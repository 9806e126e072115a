import type { EntityName } from '@/domain/entities';
import type { ApiSchemas } from '@/services/api/apiClient';
import { requireMembership } from './memberships';
import type { RouteHandlers } from './routeTypes';
import { requireSession, type StoredWorkspace } from './serverState';

export const PAGE_RECORD_COUNT = 2500;

/** Applies every op in the order of arrival. Merging and validation exist only in the real server. */
export const handleSync: RouteHandlers['POST /sync'] = (request) => {
  const { workspaceId, cursor, restartPull, ops } = request.body;
  const workspace = requireMembership({ ...request, pathParameters: { workspaceId } });
  const userId = requireSession(request).user.profile.id;
  ops.forEach((op) => appendChange(workspace, op, userId));

  const startIndex = restartPull ? 0 : Number(cursor ?? 0);
  const page = workspace.changeLog.slice(startIndex, startIndex + PAGE_RECORD_COUNT);
  const cursorRevision = startIndex + page.length;
  const latestChanges = [...new Map(page.map((change) => [change.record.id, change])).values()];
  const listRecords = <Row>(entity: EntityName): Row[] =>
    latestChanges.filter((change) => change.entity === entity).map(({ record }) => record as Row);

  return {
    results: ops.map(({ id }) => ({ id, status: 'applied' })),
    changes: {
      contacts: listRecords('contact'),
      deals: listRecords('deal'),
      stages: listRecords('stage'),
      activities: listRecords('activity'),
      tags: listRecords('tag'),
      routes: listRecords('route'),
      photos: listRecords('photo'),
    },
    workspace: workspace.details,
    cursor: String(cursorRevision),
    cursorRevision,
    revision: workspace.changeLog.length,
    hasMore: cursorRevision < workspace.changeLog.length,
    reset: null,
    serverTime: new Date().toISOString(),
  };
};

function appendChange(
  { details, changeLog }: StoredWorkspace,
  { entity, entityId, op, payload, updatedAt }: ApiSchemas['SyncOp'],
  userId: string,
): void {
  const record = {
    createdAt: updatedAt,
    ...changeLog.findLast((change) => change.record.id === entityId)?.record,
    ...payload,
    id: entityId,
    workspaceId: details.id,
    updatedAt,
    updatedBy: userId,
    deleted: op === 'delete',
    deletedAt: op === 'delete' ? updatedAt : null,
  };
  changeLog.push({ entity, record });
}
