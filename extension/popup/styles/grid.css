#grid {
  padding: 6px 12px 0;
}

.tile-row {
  display: grid;
  grid-template-columns: 4.25em repeat(5, minmax(0, 1fr));
  gap: 4px;
  margin-top: 4px;
  font-size: 0.8125rem;
}

.tile-row b {
  line-height: 3rem;
  white-space: nowrap;
}

.tile-row button {
  position: relative;
  flex-direction: column;
  gap: 2px;
  min-height: max(44px, 3rem);
  font-size: 0.875em;
  letter-spacing: -0.02em;
  white-space: nowrap;
  background: var(--surface);
  border: 1px solid var(--border);
}

.tile-row [value='none'] {
  grid-column: span 2;
}

@media (hover: hover) {
  .tile-row button:hover {
    border-color: var(--primary);
  }
}

.tile-row .paused::before {
  content: '';
  position: absolute;
  inset: -1px;
  border: 2px dashed var(--primary);
  border-radius: 4px;
}

#grid [aria-pressed='true'] {
  color: var(--onPrimary);
  background: var(--primary);
  border-color: var(--primary);
}

[aria-pressed='true'] i {
  color: inherit;
}

/* The check mark, so that the selection does not depend on colour. */
#grid [aria-pressed='true']::before,
#grid [aria-pressed='true']::after {
  content: '';
  position: absolute;
  z-index: 1;
  inset: -5px -5px auto auto;
  width: 16px;
  height: 16px;
  background: var(--accent);
  border: 0;
  border-radius: 8px;
}

#grid [aria-pressed='true']::after {
  background: var(--onAccent);
  clip-path: path('M3.5 8.4l1.2-1.2 2.1 2.1 4.5-4.5 1.2 1.2-5.7 5.7z');
}

#custom-tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  grid-column: 2 / -1;
}

#custom-tiles button {
  padding: 4px 12px;
  font-size: 1em;
  letter-spacing: 0;
  white-space: normal;
}

@container (18rem <= width < 22rem) {
  #grid {
    padding-inline: 8px;
  }

  .tile-row {
    grid-template-columns: 4em repeat(5, minmax(0, 1fr));
    gap: 3px;
    font-size: 0.7rem;
  }
}

@container (width < 18rem) {
  .tile-row {
    grid-template-columns: repeat(auto-fill, minmax(3.25rem, 1fr));
  }

  .tile-row b,
  #custom-tiles {
    grid-column: 1 / -1;
    line-height: 1.5;
  }
}
