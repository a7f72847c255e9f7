import QuickLRU from 'quick-lru';

/** A bounded cache of asynchronous loads. Concurrent loads of a key share one promise; failures are evicted. */
export class PromiseCache<Key, Value> extends QuickLRU<Key, Promise<Value>> {
  getOrLoad(key: Key, loadValue: () => Promise<Value>): Promise<Value> {
    const cachedPromise = this.get(key);
    if (cachedPromise) return cachedPromise;
    const promise = loadValue();
    this.set(key, promise);
    promise.catch(() => {
      if (this.peek(key) === promise) this.delete(key);
    });
    return promise;
  }
}
