import { create } from 'zustand';

export interface DeferredModule<Module> {
  load: () => Promise<Module>;
  /** Undefined until `load` has resolved. */
  useModule: () => Module | undefined;
}

/** A lazily loaded web chunk. Unlike `React.lazy`, it never suspends once it has been preloaded. */
export function createDeferredModule<Module>(
  importModule: () => Promise<Module>,
): DeferredModule<Module> {
  const useLoadedStore = create<{ module?: Module }>(() => ({}));
  return {
    async load() {
      const module = await importModule();
      useLoadedStore.setState({ module });
      return module;
    },
    useModule: () => useLoadedStore(({ module }) => module),
  };
}
