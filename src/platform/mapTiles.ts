/** The tile set that ships inside the app, in src/assets/map. */

export interface MapTiles {
  /** One file of the set, by its name in that folder, as base64. */
  read(fileName: string): Promise<string>;
}
