.rule-row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 3.25rem;
  padding: 0 12px;
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}

.rule-row p {
  flex: 1;
  min-width: 0;
  padding: 4px 0;
}

.rule-line {
  display: flex;
  align-items: baseline;
  gap: 0 0.3em;
  white-space: nowrap;
}

.expanded .rule-row p > * {
  display: inline;
  white-space: normal;
}

.rule-line + * {
  display: block;
}

.muted {
  color: var(--textMuted);
}

#status:empty::before {
  content: '';
  display: block;
  width: 60%;
  height: 0.875rem;
  background: var(--border);
  border-radius: 4px;
}

#paused-rules > :first-child {
  margin-top: 8px;
  border-top: 1px solid var(--border);
}

.badge {
  padding: 1px 5px;
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.03em;
  color: var(--primary);
  background: var(--primaryTint);
  border-radius: 4px;
}

.prefix {
  color: var(--success);
  background: var(--successTint);
}

.regex {
  color: var(--regex);
  background: var(--regexTint);
}

.switch {
  position: relative;
  flex: none;
}

.switch::before,
.switch::after {
  content: '';
  width: 46px;
  height: 28px;
  background: var(--inactiveControl);
  border-radius: 14px;
  transition: 0.15s;
}

.switch::after {
  position: absolute;
  left: 2px;
  width: 24px;
  height: 24px;
  background: var(--onHeader);
}

.switch[aria-checked='true']::before {
  background: var(--primary);
}

.switch[aria-checked='true']::after {
  translate: 18px;
}

@container (width < 18rem) {
  .rule-line {
    flex-wrap: wrap;
  }
}
