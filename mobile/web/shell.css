html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color: #fff;
}

#root {
  display: flex;
  height: 100%;
}

/* The navigator leaves the other tabs behind the one in front, where the browser would lay them out
   and paint them, and the Tab key would reach them. This keeps their sizes and scroll positions. */
[aria-hidden='true'] main {
  content-visibility: hidden;
}

/* On a wide window the app is a phone-wide column. The transform keeps sheets and dialogs, which are
   fixed to the body, inside it. */
@media (min-width: 600px) {
  body {
    width: 480px;
    margin: 0 auto;
    outline: 1px solid rgb(255 255 255 / 7%);
    transform: translateX(0);
  }
}
