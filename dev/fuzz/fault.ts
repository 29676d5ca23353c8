/** A violated property. Faults with the same `kind` are reported together. */
export class Fault extends Error {
  readonly kind: string;

  constructor(kind: string, details: object) {
    super(`${kind}: ${JSON.stringify(details)}`);
    this.kind = kind;
  }
}

export function assertProperty(holds: boolean, kind: string, details: object = {}): asserts holds {
  if (!holds) throw new Fault(kind, details);
}
