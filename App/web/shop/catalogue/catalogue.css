.lead {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 16px 32px;
  padding-block: clamp(12px, 3vw, 36px) 8px;
}

.lead > div {
  display: grid;
  flex: 99 1 360px;
  gap: 6px;
}

.lead form {
  display: flex;
  flex: 1 1 400px;
  gap: 8px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(clamp(9.5rem, 24vw, 16rem), 1fr)
  );
  gap: clamp(12px, 2vw, 20px);
}

.tile {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font-size: 0.875rem;
}

.tile:is(:hover, :active) {
  box-shadow: 0 0 0 2px var(--accent);
}

.tile :is(h2, p) {
  padding-inline: clamp(12px, 2vw, 16px);
}

.tile h2 {
  padding-block: 12px 4px;
  font-size: 1rem;
  line-height: 1.3;
}

.tile .badge {
  position: absolute;
  top: 10px;
  left: 10px;
}

.tile-foot {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 6px;
  margin-top: auto;
  padding-block: 10px 14px;
}

.tile-foot strong {
  font-size: clamp(1rem, 2vw, 1.25rem);
}

.cover {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  background: var(--well);
  color: var(--placeholder);
}

.cover img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover .icon {
  width: 36%;
  height: auto;
}
