export function refuseAny(problem: string, offenders: string[]): void {
  if (offenders.length > 0) {
    throw new Error(`${problem}: ${[...new Set(offenders)].join(', ')}`);
  }
}
