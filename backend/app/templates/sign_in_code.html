<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Sixfold sign-in code</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f5f1e8; color: #211e1a">
    <table role="presentation" align="center" width="100%" style="max-width: 440px; border-spacing: 0">
      <tr>
        <td style="padding: 0 28px 16px; font: 24px Georgia, serif">Sixfold</td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 16px; background: #fffdf8; font: 16px/1.5 Helvetica, Arial, sans-serif">
          <h1 style="margin: 0; font: 20px Georgia, serif">Your sign-in code</h1>
          <p style="margin: 16px 0; color: #b03a22; font-size: 36px; font-weight: bold; letter-spacing: 6px">$code</p>
          <p style="margin: 0">
            Enter it in the app to sign in and sync your journal. It works once and expires in
            $lifetime_minutes minutes.
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px 0; color: #625b50; font: 14px/1.5 Helvetica, Arial, sans-serif">
          If you didn't ask for this code, you can ignore this email. Nobody can sign in without it, so please
          don't share it.
        </td>
      </tr>
    </table>
  </body>
</html>
