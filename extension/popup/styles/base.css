* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
  background: var(--background);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

/* A percentage width collapses Safari's popover. */
body {
  container-type: inline-size;
  width: 375px;
  min-height: 23.75rem;
  font-size: 0.875rem;
  line-height: 1.3;
  color: var(--text);
}

/* iOS and iPadOS: Dynamic Type, and a sheet that sets the width. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }

  body {
    width: auto;
    min-width: 320px;
  }
}

[hidden] {
  display: none !important;
}

svg {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  font: inherit;
  color: inherit;
  background: none;
  border: 0;
  border-radius: 4px;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.link {
  flex: none;
  gap: 4px;
  max-width: 100%;
  font-weight: 700;
  color: var(--primary);
}

.truncated,
.notice,
code,
#custom-tiles {
  overflow-wrap: anywhere;
}

.truncated {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

/* A host loses its start, so that the registrable domain stays visible. */
.host {
  direction: rtl;
  text-align: left;
}

/* The details view shows everything. */
.expanded .truncated {
  white-space: normal;
}

@container (width < 18rem) {
  #identity,
  .rule-line + * {
    white-space: normal;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
