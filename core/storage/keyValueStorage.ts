/** The subset of AsyncStorage that holds the app's own copy of the data. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
}
