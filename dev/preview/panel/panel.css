html {
  display: grid;
  place-items: center;
  height: 100dvh;
  overflow: hidden;
  background: #e4e5f3;
}

/* The body is the phone's frame: sheets are added to it, and the transform keeps them inside. */
body {
  width: 390px;
  height: min(844px, 100dvh - 40px);
  margin: 0 580px 0 0;
  border: 10px solid #1b1b2f;
  border-radius: 24px;
  transform: translateZ(0);

  & > div,
  & > div > div {
    overflow: hidden;
    border-radius: var(--corner, 14px);
  }
}

#phone {
  display: flex;
  height: 100%;
  background: #fff;
}

#panel {
  position: absolute;
  left: calc(100% + 40px);
  top: 0;
  width: 540px;
  max-height: calc(100dvh - 40px);
  overflow: auto;
  font:
    13px/1.5 BeVietnamPro-Regular,
    sans-serif;
  color: #1b1b2f;

  & section {
    margin-bottom: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: #fff;
  }

  & h2 {
    margin: 0 0 6px;
    font:
      14px/1.5 BeVietnamPro-SemiBold,
      sans-serif;
  }

  & table {
    width: 100%;
    border-collapse: collapse;
  }

  & code {
    user-select: all;
  }

  & label {
    display: inline-block;
    width: 50%;
  }

  & pre {
    margin: 4px 0 12px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

/* A phone-sized window shows the app alone. */
@media (width < 600px) {
  body {
    --corner: 0;
    width: 100vw;
    height: 100dvh;
    margin: 0;
    border: 0;
  }

  #panel {
    display: none;
  }
}
