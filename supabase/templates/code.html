<div style="max-width: 420px; margin: 0 auto; padding: 24px; font-family: Inter, Arial, sans-serif">
  <h1 style="font-size: 20px">Your Castlark code</h1>
  <p>Type this code in the app to sign in. It works once.</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ .Token }}</p>
  <p>If you did not ask for it, you can ignore this message.</p>
</div>
