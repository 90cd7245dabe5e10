import type { Operation, Tables } from '@corkloom/core';
import { usePrompts } from '../components/Prompts';
import { useDescribeError } from '../i18n/useDescribeError';
import { useServices } from '../services';
import { selectTables } from '../store/selectors';
import type { WriteOptions } from '../sync/Outbox';

/** Works out a write from the board as it is at that moment. Tells whether it was accepted. */
export type BoardWrite = (plan: (tables: Tables) => Operation[], options?: WriteOptions) => boolean;

export function useBoardWrite(projectId: string): BoardWrite {
  const { workspace } = useServices();
  const { toast } = usePrompts();
  const describe = useDescribeError();
  return (plan, options) => {
    const operations = plan(selectTables(workspace.store.getState(), projectId));
    const result = workspace.write(projectId, operations, options);
    // A plan's limit has its own prompt.
    if (!result.ok && !result.refusal.body.limit) toast(describe(result.refusal));
    return result.ok;
  };
}
