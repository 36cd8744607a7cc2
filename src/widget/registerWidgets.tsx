/** A browser has no home-screen widgets. See the `.android.tsx` and `.ios.tsx` variants. */
export function registerWidgets(): void {}
