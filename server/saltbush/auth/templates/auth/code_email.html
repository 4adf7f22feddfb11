<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>Your {{ product_name }} sign-in code</title>
  </head>
  <body style="margin: 0; background: #F9F7F2; color: #17211E; font: 16px/1.5 Outfit, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
    <div role="main" style="max-width: 440px; margin: 0 auto; padding: 32px 20px;">
      <p style="margin: 0 0 16px; color: #286655; font-size: 22px; font-weight: 700;">{{ product_name }}</p>
      <div style="padding: 24px; background: #FFFFFF; border: 1px solid #E4E0D6; border-radius: 20px;">
        <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 1.25;">Your sign-in code</h1>
        <p style="margin: 0 0 16px; padding: 16px 0; background: #E2EFE9; border-radius: 12px; color: #286655; font-size: 32px; font-weight: 700; letter-spacing: 4px; text-align: center;">{{ code }}</p>
        <p style="margin: 0;">Enter it where you asked to sign in. It works once, for {{ lifetime_minutes }} minutes.</p>
      </div>
      <p style="margin: 16px 0 0; color: #56625D; font-size: 14px;">Didn’t ask for a code? You can ignore this email. Never share the code with anyone.</p>
      <p style="margin: 8px 0 0; color: #56625D; font-size: 14px;">Saltbush gives no warnings or alerts, and is not a government service.</p>
    </div>
  </body>
</html>
