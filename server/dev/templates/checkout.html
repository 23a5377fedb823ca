<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test checkout</title>
  <style>
    :root { color-scheme: light dark; }
    body { max-width: 420px; margin: 0 auto; padding: 24px 16px; font: 15px/21px Inter, system-ui, sans-serif; color: light-dark(#10202e, #eaf1f7); background: light-dark(#f4f7fa, #0b141c); text-align: center; }
    h1 { margin: 16px 0 4px; font-size: 36px; line-height: 44px; }
    p { margin: 0; color: light-dark(#53667a, #9db0c2); }
    .badge { padding: 4px 10px; border-radius: 12px; font-size: 12px; font-weight: 600; color: light-dark(#8a4b00, #ffc670); background: light-dark(#fff1d6, #3a2a0c); }
    .card { margin: 24px 0; padding: 24px; border-radius: 14px; color: #ffffff; background: #0b3b57; text-align: left; }
    .card b { display: block; margin: 40px 0 12px; font-size: 20px; letter-spacing: 2px; }
    button { width: 100%; height: 52px; margin-bottom: 12px; border: 0; border-radius: 12px; font: inherit; font-size: 16px; font-weight: 600; color: #ffffff; background: #0a6ebd; cursor: pointer; }
    button[value="failed"] { color: light-dark(#b3261e, #ffa39b); background: light-dark(#fde9e7, #451d1b); }
    button[value="processing"], button[value="authenticating"] { color: light-dark(#0a6ebd, #62b6f7); background: none; }
  </style>
</head>
<body>
<main>
  <span class="badge">Test checkout · no money moves</span>
  <h1>{{ amount }}</h1>
  <p>{{ checkout.order.description }}</p>
  <div class="card">Test card<b>4242 4242 4242 4242</b>12 / 34</div>
  {% if checkout.status in ("open", "processing", "authenticating") %}
  <form method="post">
    <button name="status" value="paid">Pay</button>
    <button name="status" value="failed">Decline</button>
    <button name="status" value="processing">Keep processing</button>
    <button name="status" value="authenticating">Wait for the bank</button>
  </form>
  {% else %}
  <p>This checkout is closed: {{ checkout.status }}.</p>
  {% endif %}
</main>
</body>
</html>
