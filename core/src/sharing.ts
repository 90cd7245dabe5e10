import { z } from 'zod';
import { emailField } from './account';
import { idSchema } from './ids';
import { coordinateField, PALETTE_NAMES, type PaletteName } from './records/fields';

/** A project's owner or one of its collaborators. */
export interface Person {
  id: string;
  displayName: string;
  email: string;
}

/** Waits for its address to sign up. */
export interface Invite {
  id: string;
  email: string;
}

/** Who a project is shared with, as the server tells it with the project. */
export interface Sharing {
  /** The owner first, then in the order of joining. Empty for a project that the server has not seen yet. */
  people: Person[];
  invites: Invite[];
}

export const UNSHARED: Sharing = { people: [], invites: [] };

export const MEMBER_CHANGE = 'member:change';

export const inviteSchema = z.object({ email: emailField });

/** What counts toward the plan's collaborators. */
export function placesTaken({ people, invites }: Sharing): number {
  return people.slice(1).length + invites.length;
}

export function isSharedWith({ people, invites }: Sharing, email: string): boolean {
  return [...people, ...invites].some(entry => entry.email === email);
}

// Amber is too near peach to tell two people apart.
const PERSON_COLORS: PaletteName[] = PALETTE_NAMES.filter(name => name !== 'amber');

/** Someone's colour follows from their id, unless a person who joined the project earlier has it. */
export function personColor(people: readonly Person[], personId: string): PaletteName {
  const position = people.findIndex(({ id }) => id === personId);
  const earlier = people.slice(0, Math.max(0, position) % PERSON_COLORS.length);
  const taken = earlier.map(({ id }) => personColor(earlier, id));
  const wanted = parseInt(personId.slice(0, 8), 16) % PERSON_COLORS.length;
  const choices = [...PERSON_COLORS.slice(wanted), ...PERSON_COLORS];
  return choices.find(color => !taken.includes(color)) as PaletteName;
}

/** What someone is doing on a canvas. */
export const activitySchema = z.strictObject({
  cursor: z.strictObject({ x: coordinateField, y: coordinateField }).nullable(),
  /** The card or section that they are editing. */
  editingId: idSchema.nullable(),
});

export type Activity = z.output<typeof activitySchema>;

export const NO_ACTIVITY: Activity = { cursor: null, editingId: null };

/** One device that has a project open. */
export interface Peer extends Activity {
  id: string;
  projectId: string;
  userId: string;
}
