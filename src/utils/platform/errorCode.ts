/** Native modules name the cause of a rejection in its `code`. */
export function errorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null | undefined)?.code;
}
