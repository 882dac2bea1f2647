<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Local sign-on</title>
  <style>
    :root {
      color-scheme: light dark;
      font:
        16px/1.4 system-ui,
        sans-serif;
    }
    form {
      display: grid;
      gap: 16px;
      max-width: 340px;
      margin: 48px auto;
      padding: 0 16px;
    }
    h1,
    p {
      margin: 0;
    }
    button,
    [type="email"] {
      box-sizing: border-box;
      width: 100%;
      min-height: 48px;
      padding: 0 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>Local sign-on</h1>
    <p>This development provider accepts any address.</p>
    <label>E-mail <input name="email" type="email" required autofocus /></label>
    <label><input name="isVerified" type="checkbox" checked /> The address is verified</label>
    <button>Continue</button>
    <button name="isDenied" value="on" formnovalidate>Deny</button>
  </form>
</html>
