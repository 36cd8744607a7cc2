let open = 0;

/** Counts a sheet as open until the returned function is called. */
export function noteOpenSheet(): () => void {
  open += 1;
  return () => void (open -= 1);
}

export function isSheetOpen(): boolean {
  return open > 0;
}
