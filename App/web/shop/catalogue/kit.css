.back {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-bottom: -12px;
  font-weight: 500;
}

.kit,
.details,
.buying {
  display: grid;
  align-content: start;
  gap: 16px;
}

.card,
.request {
  display: grid;
  gap: 12px;
}

.card {
  padding: clamp(16px, 2vw, 24px);
  border-radius: 12px;
  background: var(--card);
}

.offer {
  gap: 4px;
}

.offer h1 {
  font-size: 1.5rem;
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  padding-top: 8px;
}

.price strong {
  font-size: 2rem;
  letter-spacing: -0.02em;
}

.request small {
  text-align: center;
}

.requested .blank > .icon {
  color: var(--good);
}

.slides,
.strip {
  display: flex;
  overflow-x: auto;
}

.slides {
  border-radius: 12px;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.slides a {
  flex: 0 0 100%;
  outline-offset: -2px;
  scroll-snap-align: start;
  cursor: zoom-in;
}

.slides .cover img {
  object-fit: contain;
}

.strip {
  gap: 6px;
  padding-top: 8px;
}

.strip button {
  flex: 0 0 76px;
  overflow: hidden;
  border: 2px solid transparent;
  border-radius: 10px;
  outline-offset: -2px;
}

.strip [aria-current='true'] {
  border-color: var(--accent);
}

.parts {
  padding: 0;
}

.parts li,
.facts div {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 10px;
}

:is(.parts, .facts) > * + * {
  border-top: 1px solid var(--hairline);
}

.parts .cover {
  width: 64px;
  border-radius: 8px;
}

.parts .quiet {
  font-size: 0.875rem;
}

.facts dt {
  flex: none;
}

.facts dd {
  flex: 1;
  text-align: end;
}

@media (min-width: 900px) {
  .kit {
    grid-template-columns: 1fr 420px;
    grid-template-rows: auto 1fr;
    align-items: start;
    column-gap: 24px;
  }

  /* The list of parts starts within the first screen. */
  .slides .cover {
    aspect-ratio: 16 / 9;
  }

  .buying {
    position: sticky;
    top: 16px;
    grid-area: 1 / 2 / 3;
  }
}
