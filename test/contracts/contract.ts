/**
 * One behaviour that every implementation of a port shares. `run` returns a JSON value and asserts nothing, so
 * the same case runs under Jest and inside a browser page.
 */
export interface ContractCase<Subject> {
  name: string;
  run(subject: Subject): Promise<unknown>;
  expected: unknown;
}

export type Contract<Subject> = ContractCase<Subject>[];

/** Resolves with the `kind` of the AppError with which `operation` rejects, or with null if it resolves. */
export function getErrorKind(operation: Promise<unknown>): Promise<string | null> {
  return operation.then(
    () => null,
    (error) => error.kind,
  );
}
