.preview-page {
  display: flex;
  flex: 1;
  gap: 32px;
  justify-content: center;
  align-items: center;
  padding: 16px;
  background: #d9d8d2;
  color: #161b19;
  font:
    14px system-ui,
    sans-serif;
}
.preview-page iframe {
  width: 390px;
  height: min(844px, 94vh);
  border: 8px solid #161b19;
  border-radius: 36px;
}
.preview-page form {
  width: 300px;
  max-height: 94vh;
  overflow-y: auto;
}
.preview-page fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  background: white;
}
.preview-page legend {
  float: left;
  padding: 0;
  font-weight: 600;
}
.preview-page label {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
}
.preview-page :is(input:not([type='checkbox']), select) {
  box-sizing: border-box;
  width: 170px;
  padding: 4px;
}
