{# The light styles are inline, because some mail clients drop the style element. #}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ title }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: #0b141c !important; }
      a { color: #62b6f7 !important; }
      .card { border-color: #263747 !important; color: #eaf1f7 !important; background: #15222e !important; }
      .header { background: #0e2c40 !important; }
      .message { background: #14324a !important; }
      .footer { color: #9db0c2 !important; }
    }
  </style>
</head>
<body style="margin:0;padding:24px 16px;background:#f4f7fa;font-family:Inter,system-ui,Helvetica,Arial,sans-serif;overflow-wrap:anywhere">
  {# The inbox shows the first text of a message as its preview. #}
  <div style="display:none">{{ body }}</div>
  <div class="card" style="max-width:520px;margin:0 auto;overflow:hidden;border:1px solid #e0e7ee;border-radius:14px;color:#10202e;background:#ffffff">
    <div class="header" style="padding:24px;color:#ffffff;background:#0b3b57">
      <p style="margin:0 0 16px;color:#9fe0ff;font-size:15px;line-height:21px;font-weight:600">{{ settings.firm_name }}</p>
      <h1 style="margin:0;font-size:26px;line-height:32px">{{ title }}</h1>
    </div>
    <div style="padding:24px;font-size:16px;line-height:24px">
      {% if greeting %}
      <p style="margin:0 0 16px">{{ greeting }}</p>
      {% endif %}
      <p class="message" style="margin:0;padding:16px;border-radius:12px;background:#e5f2fc">{{ body }}</p>
      {% if app_note %}
      <p style="margin:16px 0 0">{{ app_note }}</p>
      {% endif %}
    </div>
  </div>
  <div class="footer" style="max-width:520px;margin:20px auto 0;color:#53667a;font-size:13px;line-height:18px;text-align:center">
    <p style="margin:0;text-wrap:balance">{{ help }}</p>
    {% for url, label in [("tel:" ~ settings.firm_dial_number, settings.firm_phone), ("mailto:" ~ settings.firm_email, settings.firm_email)] %}
    <a href="{{ url }}" style="display:inline-block;padding:13px 8px;color:#0a6ebd;font-weight:600;text-decoration:none">{{ label }}</a>
    {% endfor %}
    <p style="margin:0">{{ settings.firm_name }}<br>{{ settings.firm_address }}</p>
  </div>
</body>
</html>
