/* What React Native's styles can't say. The colours are the theme's ground, edge and ink. */
:root {
  color-scheme: light dark;
  background: #efe6d2;
  scrollbar-color: #857a62 transparent;
  --ink: #201c16;
}

@media (prefers-color-scheme: dark) {
  :root {
    background: #12151d;
    scrollbar-color: #7c8392 transparent;
    --ink: #f1ebdc;
  }
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 1px;
  z-index: 1;
}

#rail {
  --ink: #f1ebdc;
}

/* A field's frame shows its focus. */
input:not([type='range'], [type='checkbox']):focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

[role='tab'],
[role='radio'],
[role='checkbox'],
[role='switch'] {
  user-select: none;
}
