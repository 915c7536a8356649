.camera {
  position: absolute;
  inset: 0;
}

.camera[data-torch='true'] {
  filter: brightness(1.4);
}

.camera video {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* Clears the scanner's hint above and its controls below. */
.camera .samples {
  position: absolute;
  inset: 64px 19% 100px;
  display: grid;
  align-content: safe center;
  gap: 2px;
  overflow-y: auto;
  color: #c9c9ea;
  font: 11px Inter-Medium;
  text-align: center;
}

.camera button {
  min-height: 21px;
  border: 0;
  border-radius: 11px;
  background: #343e87;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
