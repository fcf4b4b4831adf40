body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #26272c;
  color: #f5f6f8;
  color-scheme: dark;
  font: 13px/18px Inter-Regular, sans-serif;
}
#phone {
  flex: none;
  /* Keeps the tab bar in view in a laptop's window, down to the smallest supported phone. */
  max-height: max(568px, 100vh - 44px);
  border: 6px solid #000;
  border-radius: 44px;
  background: #0a0b0d;
}
#panel {
  width: 300px;
}
#panel h1 {
  margin: 8px 0 4px;
  font: 20px Inter-SemiBold, sans-serif;
}
#panel h2 {
  margin: 18px 0 6px;
  color: #a2a5ad;
  font: 11px Inter-SemiBold, sans-serif;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
#panel p {
  margin: 4px 0;
  color: #a2a5ad;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}
#panel input {
  accent-color: #6ccbff;
}
#panel button,
#panel select {
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: #3a3c43;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#panel select {
  width: 168px;
  padding-block: 2px;
}
#panel button {
  margin: 6px 6px 0 0;
}
#panel button:disabled {
  opacity: 0.5;
}
#panel .aim-pad {
  display: grid;
  height: 72px;
  margin: 6px 0;
  place-items: center;
  border: 1px dashed #5c6069;
  border-radius: 12px;
  cursor: grab;
  font-variant-numeric: tabular-nums;
  touch-action: none;
  user-select: none;
}
