#actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 8px;
  padding: 5px 12px;
  font-size: 0.8125rem;
}

[aria-expanded='true'] svg {
  rotate: 180deg;
}

.notice {
  display: flex;
  align-items: center;
  gap: 0 8px;
  min-height: 44px;
  padding: 0 10px;
  font-size: 0.8125rem;
  background: var(--primaryTint);
}

.notice p {
  flex: 1;
  min-width: 0;
  padding: 6px 0;
}

.notice p > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

/* An offer that consists of its button alone. */
.notice > svg + .link {
  flex: 1;
  justify-content: start;
  text-align: left;
}

.info > svg {
  color: var(--primary);
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
  background: var(--warningTint);
}

.error {
  color: var(--error);
  background: var(--errorTint);
}

#notices .notice {
  margin: 8px 12px 0;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: 4px;
}

#messages {
  position: sticky;
  bottom: 0;
  z-index: 2;
}

#messages .notice {
  padding: 0 12px;
  border-top: 1px solid color-mix(in srgb, currentColor 20%, transparent);
}

#messages .dismiss {
  margin: 0 -12px 0 -8px;
}

#details {
  padding: 0 12px 12px;
  font-size: 0.75rem;
  background: var(--surface);
  border-top: 1px solid var(--border);
}

#details .notice {
  padding: 0;
  background: none;
}

#details code {
  font-family: ui-monospace, monospace;
  line-height: 1.45;
}

#details > p {
  margin-top: 8px;
}

#blocker:not(:empty) {
  display: grid;
  gap: 12px;
  place-content: center stretch;
  min-height: 20rem;
  padding: 20px 24px;
  text-align: center;
}

#blocker svg {
  box-sizing: content-box;
  width: 32px;
  height: 32px;
  margin: auto;
  padding: 16px;
  color: var(--primary);
  background: var(--primaryTint);
  border-radius: 50%;
  overflow: visible;
}

h2 {
  font-size: 1.0625rem;
}

#blocker button {
  margin-top: 4px;
  padding: 14px;
  font-size: 1rem;
  font-weight: 700;
  color: var(--onPrimary);
  background: var(--primary);
}

@container (width < 22rem) {
  #actions {
    padding-inline: 8px;
    font-size: 0.75rem;
  }
}

@container (width < 18rem) {
  .notice {
    flex-wrap: wrap;
    justify-content: end;
  }

  .notice p {
    min-width: 75%;
  }

  .notice p > * {
    display: block;
  }
}
