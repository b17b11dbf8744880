body {
  display: flex;
  justify-content: center;
  align-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #e4e5f3;
}

#phone {
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: hidden;
  border: 10px solid #1b1b2f;
  border-radius: 36px;
  background: #fff;
}

#panel {
  width: 540px;
  margin-left: 40px;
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
  #phone {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  #panel {
    display: none;
  }
}
