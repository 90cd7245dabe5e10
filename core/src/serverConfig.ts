/** What the operator has set up, as far as the app needs to know. Anyone may read it. */
export interface ServerConfig {
  mapsKey: string | null;
  /** Where to write to the operator. */
  contactEmail: string | null;
  providers: { id: string; name: string }[];
}
