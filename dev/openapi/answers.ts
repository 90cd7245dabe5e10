import type * as core from '@corkloom/core';

type Records = { [R in core.ResourceName]: core.RecordTypes[R] };

/** Every shape that the API answers with, by its name in the description. */
export interface Answers extends Records {
  user: core.User;
  signedIn: core.SignedIn;
  attempt: core.ProviderAttempt;
  config: core.ServerConfig;
  health: { status: 'ok' };
  deletion: { isDeleted: boolean };
  gap: core.Gap;
  commit: core.Commit;
  changes: core.ChangePage;
  sharing: core.Sharing;
  storedFile: { path: string; bytes: number };
  imported: Record<keyof core.Clip, number> & { skippedEdges: core.SkippedEdge[] };
  refusal: core.RefusalBody;
}
