body {
  margin: 0;
  color: #1c1917;
}

.muted {
  color: #6b635d;
}

@media screen {
  body {
    background: #faf7f2;
  }
  main {
    max-width: 1240px;
    margin: auto;
    padding: 32px 24px;
  }
}

main {
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

h1 {
  margin: 0 0 4px;
  font-size: 28px;
}

h2 {
  margin: 32px 0 12px;
  font-size: 20px;
  break-after: avoid;
}

h3 {
  margin: 0 0 4px;
  font-size: 15px;
}

p {
  margin: 0;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 20px;
}

nav a {
  padding: 12px 18px;
  border: 1px solid #e7e0d5;
  border-radius: 24px;
  background: white;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

nav a[aria-current='true'] {
  border-color: #92400e;
  background: #92400e;
  color: white;
}

ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(270px, 1fr));
  gap: 12px;
  margin: 0;
  padding: 0;
}

li,
table {
  padding: 16px;
  border: 1px solid #e7e0d5;
  border-radius: 24px;
  background: white;
  break-inside: avoid;
}

li {
  display: grid;
  grid-template: 1fr auto / 88px 1fr;
  gap: 16px;
}

li button {
  grid-column: span 2;
  padding: 10px;
  border: 0;
  border-radius: 12px;
  background: #fdf4e7;
  color: #92400e;
  font:
    600 14px ui-monospace,
    monospace;
  overflow-wrap: anywhere;
  cursor: copy;
  transition: background 1s;
}

li button:active {
  background: #f59e0b;
  transition: none;
}

th,
td {
  padding: 6px 24px 6px 8px;
  text-align: left;
}
