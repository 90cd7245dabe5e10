/** What the operator has set up, as far as the app needs to know. Anyone may read it. */
export interface ServerConfig {
  mapsKey: string | null;
}
