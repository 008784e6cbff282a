import type { Role } from '@/services/api';
import type { Tag } from '@/services/api/tags';
import type { AppliedAction } from '@/services/sync/types';

/** Sends a GET as the signed-in user, and rejects with an `ApiError`. */
export type GetResource = <Response>(
  url: string,
  params?: Record<string, unknown>,
) => Promise<Response>;

/** Server data that is kept on the phone for the users of `roles`. */
export interface OfflineSource<Data> {
  roles: Role[];
  /** An invalidation of any of these refreshes the data. */
  tags: Tag[];
  fetch(get: GetResource): Promise<Data>;
  /**
   * Returns `data` with `action` applied, without mutating it: from `action.response` if it is
   * delivered, else from its payload. Each action is applied once, to data that does not include
   * it. Returns `data` itself for an unrelated action.
   */
  applyAction?(data: Data, action: AppliedAction): Data;
}
