html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: safe center;
  background: light-dark(#dadada, #333);
}

#root {
  display: flex;
  flex: 1;
  width: 100%;
  min-height: 0;
  overflow: hidden;
}

label {
  padding: 8px;
  font: 14px monospace;
}

iframe {
  flex: none;
  border: 0;
}
