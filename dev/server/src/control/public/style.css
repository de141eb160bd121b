:root {
  color-scheme: light dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 720px;
  margin: 0 auto;
  padding: 16px;
}
section {
  margin: 12px 0;
  padding: 4px 16px 12px;
  border: 1px solid #8884;
  border-radius: 12px;
}
h2 {
  font-size: 16px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::after {
  content: 'None';
  opacity: 0.7;
}
li {
  padding: 4px 0;
  font-variant-numeric: tabular-nums;
}
li > span {
  display: block;
}
button {
  min-height: 44px;
  margin: 4px 8px 0 0;
  padding: 0 16px;
  border: 1px solid #8888;
  border-radius: 8px;
  background: none;
  font: inherit;
  cursor: pointer;
}
button[aria-pressed='true'],
button.primary {
  border-color: #0b4f9e;
  background: #0b4f9e;
  color: #fff;
}
#amount {
  margin: 8px 0;
  font-size: 32px;
  font-weight: 700;
}
