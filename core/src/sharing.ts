/** A project's owner or one of its collaborators. */
export interface Person {
  id: string;
  displayName: string;
  email: string;
}

/** Who a project is shared with, as the server tells it with the project. */
export interface Sharing {
  /** The owner first. Empty for a project that the server has not seen yet. */
  people: Person[];
}

export const UNSHARED: Sharing = { people: [] };
