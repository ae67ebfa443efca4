export interface PropertyPatcher {
  /** Replaces or adds a getter. `getValue` receives the real value. */
  patchGetter(prototype: object, name: string, getValue: (realValue: unknown) => unknown): void
  addProperty(target: object, name: string, value: unknown): void
  removeProperty(target: object, name: string): void
  restoreProperties(): void
}

export function createPropertyPatcher(): PropertyPatcher {
  const undoStack: (() => void)[] = []

  function saveDescriptor(target: object, name: string): PropertyDescriptor | undefined {
    const descriptor = Reflect.getOwnPropertyDescriptor(target, name)
    undoStack.push(() =>
      descriptor ? Reflect.defineProperty(target, name, descriptor) : Reflect.deleteProperty(target, name),
    )
    return descriptor
  }

  return {
    patchGetter(prototype, name, getValue) {
      // A proxy keeps the native getter's name and receiver check, and `toString` prints it as native code.
      const get = new Proxy(saveDescriptor(prototype, name)?.get ?? ((): void => {}), {
        apply: (realGetter, receiver) => getValue(Reflect.apply(realGetter, receiver, [])),
      })
      Reflect.defineProperty(prototype, name, { get, configurable: true, enumerable: true })
    },
    addProperty(target, name, value) {
      saveDescriptor(target, name)
      Reflect.set(target, name, value)
    },
    removeProperty(target, name) {
      saveDescriptor(target, name)
      // A non-configurable property can only be cleared.
      if (!Reflect.deleteProperty(target, name)) Reflect.set(target, name, undefined)
    },
    restoreProperties() {
      for (const undoPatch of undoStack.splice(0).reverse()) undoPatch()
    },
  }
}
