/** What a phone's Hermes has gained since this VM, as far as the app uses it. */
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number): unknown {
    return this[index < 0 ? this.length + index : index];
  },
});
