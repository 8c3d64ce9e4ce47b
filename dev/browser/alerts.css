.system-alerts {
  position: fixed;
  z-index: 100000;
  top: 8px;
  left: 50%;
  width: min(380px, 100vw - 16px);
  translate: -50%;
}

.system-alerts button {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #292524;
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  color: white;
  font:
    14px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
