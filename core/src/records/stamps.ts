/** Set by the server. Times are milliseconds since 1970, and `updatedAt` also orders writes. */
export interface Stamped {
  id: string;
  createdAt: number;
  updatedAt: number;
  updatedBy: string | null;
}

export interface InProject extends Stamped {
  projectId: string;
}

/** One of an account's client records. */
export interface InAccount extends Stamped {
  ownerId: string;
}

/** A value that was overwritten by someone who had not seen it. */
export interface ReplacedValue {
  field: string;
  value: unknown;
  replacedAt: number;
}

/** A record with fields that hold people's words. */
export interface Guarded {
  replaced: ReplacedValue[];
  /** When each of those fields last changed. */
  editedAt: Record<string, number>;
}
