header {
  display: flex;
  align-items: center;
  min-height: 3.5rem;
  padding: 4px 4px 4px 12px;
  color: var(--onHeader);
  background: var(--header);
}

header div {
  flex: 1;
  min-width: 0;
}

header svg {
  width: 1.5rem;
  height: 1.5rem;
}

header :focus-visible {
  outline-color: var(--onHeader);
  outline-offset: -2px;
}

h1 {
  display: flex;
  align-items: baseline;
  gap: 0 8px;
  font-size: 1.0625rem;
}

/* The punycode is truncated before the readable name is. */
h1 > :nth-child(2) {
  flex-shrink: 100000;
  min-width: 30%;
  font-size: 0.75rem;
  font-weight: 400;
}

#identity {
  min-height: 1.3em;
  font-size: 0.8125rem;
}

@container (width < 18rem) {
  h1 {
    flex-wrap: wrap;
    font-size: 0.875rem;
  }
}
