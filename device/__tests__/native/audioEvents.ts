/** AudioEventHandlerRegistry.cpp, which holds each handler until it is removed. */
type Handler = { name: string; callback(event: object): void };

export const handlers = new Map<string, Handler>();
let lastId = 0;

export const audioEventEmitter = {
  addAudioEventListener(name: string, callback: Handler['callback']): string {
    lastId += 1;
    handlers.set(String(lastId), { name, callback });
    return String(lastId);
  },
  removeAudioEventListener: (_name: string, id: string) => handlers.delete(id),
};

export function emit(name: string, event: object = {}): void {
  [...handlers.values()]
    .filter(handler => handler.name === name)
    .forEach(({ callback }) => callback(event));
}
