/** The part of AsyncStorage that the app uses, in memory. Past `capacity` characters, writes fail. */
export class MemoryStorage {
  values = new Map();
  capacity = Infinity;

  size = (values = this.values) =>
    [...values].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key) => this.values.get(key) ?? null;
  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]);
  multiRemove = async (keys) => keys.forEach((key) => this.values.delete(key));

  multiSet = async (pairs) => {
    if (
      this.capacity < Infinity &&
      this.size(new Map([...this.values, ...pairs])) > this.capacity
    ) {
      throw new Error('The disk is full.');
    }
    pairs.forEach(([key, text]) => this.values.set(key, text));
  };
}
