/* Drawn with borders, because 19 SVG elements measurably delay the first frame. */
i {
  position: relative;
  width: 1.125rem;
  height: 1.125rem;
  margin: 1px 0;
  color: var(--primary);
  border: 0.125rem solid;
  border-radius: 0.1875rem;
}

i::after {
  content: '';
  position: absolute;
  inset: auto calc(50% - 0.125rem) 0.0625rem;
  border-top: inherit;
  border-radius: inherit;
}

.phone {
  width: 0.75rem;
}

.tablet {
  width: 1rem;
}

.desktop,
.laptop {
  height: 0.875rem;
  margin-bottom: calc(0.25rem + 1px);
}

.desktop {
  width: 1.25rem;
}

.desktop::after {
  inset: auto 0.25rem -0.3125rem;
}

.laptop {
  top: 0.125rem;
}

.laptop::after {
  inset: auto -0.3125rem -0.125rem;
}

.none {
  border-radius: 50%;
  rotate: -45deg;
}

.none::after {
  inset: 0.375rem -1px auto;
  border-radius: 0;
}
