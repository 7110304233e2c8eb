html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#app {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}
#app :is(input, textarea) {
  outline: none;
}
/* Dragging a slider must not scroll the panel or swipe the page back. */
#app [role='slider'] {
  touch-action: none;
}
#tools {
  display: none;
}

/* A desktop window shows the app at a phone's size, beside the tools. */
@media (min-width: 700px) and (min-height: 600px) and (pointer: fine) {
  body {
    display: flex;
    gap: 40px;
    align-items: center;
    justify-content: center;
    background: #202124;
  }
  #app {
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 20px;
    box-shadow: 0 0 0 6px #3c4043;
  }
  #app.landscape {
    width: 844px;
    height: 390px;
  }
  #tools {
    display: grid;
    gap: 14px;
    color: #e8eaed;
    font:
      14px Inter-Medium,
      sans-serif;
  }
  #tools button {
    padding: 12px 16px;
    border: 0;
    border-radius: 12px;
    background: #e8eaed;
    color: #202124;
    font: inherit;
    cursor: pointer;
  }

  #tools dl {
    display: grid;
    grid-template-columns: auto auto;
    gap: 8px 12px;
    font-size: 12px;
  }

  #tools dd {
    margin: 0;
    color: #9aa0a6;
  }

  #tools label {
    display: flex;
    gap: 8px;
    align-items: center;
  }
}
