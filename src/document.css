/* Web only: imported by services/systemLook.web.ts. */
body {
  overscroll-behavior: none;
  /* Each bundled weight is its own font family, so synthetic bold would thicken it twice. */
  font-synthesis: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

option {
  background: var(--raised);
}

/* Stops a scroll view inside the pager from capturing horizontal drags. */
.swipe-area * {
  touch-action: pan-y pinch-zoom;
}
