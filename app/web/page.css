html {
  color-scheme: light dark;
  background: Canvas;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* A swipe on the canvas must not become the browser's Back or reload. */
  overscroll-behavior: none;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid #3b82f6;
  outline-offset: -2px;
}

/* Fields draw their own ring, and containers take focus only to pass keys on. */
:is(input, textarea, [tabindex='-1'], [role='application'], [role='dialog']):focus-visible {
  outline: none;
}

/* Each card clips its contents, and would otherwise give a finger's drag back to the browser. */
[role='application'] * {
  touch-action: none !important;
}

/* A sheet takes the focus while it is still below the screen, and `hidden` would be scrolled to it. */
[data-testid='sheet'] > div {
  overflow: clip !important;
}

/* The drawer slides by a CSS transition of its own. */
@media (prefers-reduced-motion: reduce) {
  [style*='transition'] {
    transition-duration: 0.01ms !important;
  }
}

/* The row that is being typed in stays clear of the buttons that float over the list. */
[data-testid='outline-scroller'] {
  scroll-padding-bottom: 110px;
}
